"""Imports every `ritma.<domain>.models` module, so that `metadata` lists every table."""

from importlib import import_module
from pathlib import Path

from ritma.core.database import Base

for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
    import_module(f"ritma.{models_path.parent.name}.models")

metadata = Base.metadata
