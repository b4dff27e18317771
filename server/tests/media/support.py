import subprocess
from io import BytesIO

from PIL import Image


def create_clip(path, *, seconds=3, size="320x180", frame_rate=10, has_audio=True, options=()):
    inputs = ["-f", "lavfi", "-i", f"testsrc=size={size}:rate={frame_rate}"]
    if has_audio:
        inputs += ["-f", "lavfi", "-i", "sine"]
    encoding = ["-t", str(seconds), "-c:v", "libx264", "-preset", "ultrafast", "-c:a", "aac"]
    run_ffmpeg(*inputs, *encoding, "-movflags", "+faststart", *options, path)
    return path


def run_ffmpeg(*arguments):
    subprocess.run(["ffmpeg", "-loglevel", "error", *arguments], check=True)


def encode_image(image=None, image_format="PNG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 36), "teal")).save(output, image_format, **options)
    return output.getvalue()
