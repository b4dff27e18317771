import pytest
from PIL import ExifTags, Image, ImageCms

from ritma.media.images import ImageError, build_image_url, get_image_path, store_image
from tests.media.support import encode_image


def store_and_open(directory, content, size="large"):
    with Image.open(get_image_path(directory, store_image(directory, content), size)) as image:
        return image.copy()


@pytest.fixture
def sideways_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Artist] = "Hannah"
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif, icc_profile=profile)


def test_photo_is_made_upright(tmp_path, sideways_photo):
    assert store_and_open(tmp_path, sideways_photo).size == (20, 40)


def test_metadata_is_removed(tmp_path, sideways_photo):
    assert store_and_open(tmp_path, sideways_photo).info.keys().isdisjoint({"exif", "icc_profile"})


@pytest.mark.parametrize(("size", "expected"), [("large", (1600, 800)), ("small", (540, 270))])
def test_image_is_resized(tmp_path, size, expected):
    content = encode_image(Image.new("RGB", (2000, 1000)))
    assert store_and_open(tmp_path, content, size).size == expected


def test_transparency_becomes_white(tmp_path):
    content = encode_image(Image.new("RGBA", (16, 16), (0, 0, 0, 0)))
    assert store_and_open(tmp_path, content).getpixel((8, 8)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", encode_image()[:60]], ids=["empty", "svg", "truncated"]
)
def test_unreadable_file_is_refused(tmp_path, content):
    with pytest.raises(ImageError, match="JPEG, PNG or WebP"):
        store_image(tmp_path, content)


def test_image_with_too_many_pixels_is_refused(tmp_path):
    with pytest.raises(ImageError, match="megapixels"):
        store_image(tmp_path, encode_image(Image.new("1", (9000, 9000))))


def test_images_are_cached_for_a_year(client, settings):
    url = build_image_url(store_image(settings.media_directory, encode_image()), "small")
    assert client.get(url).headers["Cache-Control"] == "public, max-age=31536000, immutable"
