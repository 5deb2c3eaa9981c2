import pytest

from app.shops.geography import derive_city_side


@pytest.mark.parametrize(
    ("lat", "lng", "expected_side"),
    [
        pytest.param(41.0256, 28.9742, "european", id="Galata Tower"),
        pytest.param(41.0848, 29.0567, "european", id="Rumeli Fortress"),
        pytest.param(41.2340, 29.1120, "european", id="Rumeli Lighthouse"),
        pytest.param(41.0821, 29.0670, "anatolian", id="Anadolu Fortress"),
        pytest.param(40.9968, 29.0193, "anatolian", id="Haydarpasa Station"),
        pytest.param(40.8740, 29.1290, "anatolian", id="Buyukada"),
        pytest.param(40.9000, 28.9000, None, id="Sea of Marmara"),
        pytest.param(41.0300, 29.0020, None, id="middle of the Bosphorus"),
        pytest.param(40.7650, 29.9400, None, id="Izmit"),
    ],
)
def test_side_of_a_landmark(lat, lng, expected_side):
    assert derive_city_side(lat, lng) == expected_side
