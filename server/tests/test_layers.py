import re
from pathlib import Path

import pytest

APP_DIRECTORY = Path(__file__).parents[1] / "app"
LAYERS = [
    {"admin"},
    {"ingestion", "account"},
    {"alarms"},
    {"shops", "polls", "push"},
    {"auth", "market"},
    {"core"},
]


@pytest.mark.parametrize(
    ("layer_index", "package"),
    [(index, name) for index, layer in enumerate(LAYERS) for name in sorted(layer)],
)
def test_package_imports_only_lower_layers(layer_index, package):
    source = "\n".join(
        path.read_text(encoding="utf-8") for path in (APP_DIRECTORY / package).glob("*.py")
    )

    imported_packages = set(re.findall(r"^(?:from|import) app\.(\w+)", source, re.MULTILINE))

    assert imported_packages <= {package}.union(*LAYERS[layer_index + 1 :])
