"""Real shopping districts around which the fictional shops are scattered."""

from typing import NamedTuple

from app.shops.models import CitySide

EUROPEAN, ANATOLIAN = CitySide.EUROPEAN, CitySide.ANATOLIAN


class ShoppingDistrict(NamedTuple):
    street: str
    area: str
    lat: float
    lng: float
    # Small enough that the whole circle is on land.
    radius_meters: int
    side: CitySide
    shop_count: int


SHOPPING_DISTRICTS = [
    ShoppingDistrict(*values)
    for values in (
        ("Kalpakçılar Caddesi", "Kapalıçarşı, Fatih", 41.0106, 28.9681, 130, EUROPEAN, 40),
        ("Tahtakale Caddesi", "Eminönü, Fatih", 41.0158, 28.9688, 120, EUROPEAN, 10),
        ("Ordu Caddesi", "Laleli, Fatih", 41.0095, 28.9565, 280, EUROPEAN, 10),
        ("Divan Yolu Caddesi", "Sultanahmet, Fatih", 41.0082, 28.9750, 220, EUROPEAN, 8),
        ("Fevzi Paşa Caddesi", "Fatih", 41.0205, 28.9460, 350, EUROPEAN, 8),
        ("İstiklal Caddesi", "Beyoğlu", 41.0345, 28.9795, 330, EUROPEAN, 14),
        ("Rumeli Caddesi", "Nişantaşı, Şişli", 41.0525, 28.9900, 300, EUROPEAN, 10),
        ("Büyükdere Caddesi", "Mecidiyeköy, Şişli", 41.0670, 28.9950, 400, EUROPEAN, 6),
        ("Ortabahçe Caddesi", "Beşiktaş", 41.0445, 29.0030, 160, EUROPEAN, 8),
        ("İstasyon Caddesi", "Bakırköy", 40.9810, 28.8730, 280, EUROPEAN, 8),
        ("58. Bulvar Caddesi", "Zeytinburnu", 40.9920, 28.9030, 350, EUROPEAN, 6),
        ("Bağlarbaşı Caddesi", "Gaziosmanpaşa", 41.0600, 28.9150, 350, EUROPEAN, 5),
        ("Çarşı Caddesi", "Bağcılar", 41.0350, 28.8570, 350, EUROPEAN, 5),
        ("Marmara Caddesi", "Avcılar", 40.9810, 28.7210, 300, EUROPEAN, 5),
        ("Vodina Caddesi", "Balat, Fatih", 41.0305, 28.9440, 90, EUROPEAN, 2),
        ("Kuru Sebil Sokağı", "Kocamustafapaşa, Fatih", 41.0035, 28.9310, 200, EUROPEAN, 2),
        ("Piyalepaşa Bulvarı", "Okmeydanı, Beyoğlu", 41.0530, 28.9600, 200, EUROPEAN, 2),
        ("Sadabad Caddesi", "Kağıthane", 41.0760, 28.9580, 150, EUROPEAN, 2),
        ("Nispetiye Caddesi", "Etiler, Beşiktaş", 41.0770, 29.0270, 150, EUROPEAN, 2),
        ("Dereboyu Caddesi", "Ortaköy, Beşiktaş", 41.0590, 29.0270, 90, EUROPEAN, 2),
        ("Kısıklı Caddesi", "Altunizade, Üsküdar", 41.0270, 29.0460, 120, ANATOLIAN, 2),
        ("Acıbadem Caddesi", "Acıbadem, Üsküdar", 41.0060, 29.0560, 200, ANATOLIAN, 2),
        ("Bahariye Caddesi", "Kadıköy", 40.9890, 29.0285, 240, ANATOLIAN, 18),
        ("Hakimiyeti Milliye Caddesi", "Üsküdar", 41.0232, 29.0168, 180, ANATOLIAN, 12),
        ("Bağdat Caddesi", "Şaşkınbakkal, Kadıköy", 40.9645, 29.0750, 260, ANATOLIAN, 9),
        ("Alemdağ Caddesi", "Ümraniye", 41.0250, 29.0970, 400, ANATOLIAN, 6),
        ("Atatürk Caddesi", "Maltepe", 40.9260, 29.1330, 240, ANATOLIAN, 7),
        ("Ataşehir Bulvarı", "Ataşehir", 40.9925, 29.1210, 400, ANATOLIAN, 4),
        ("19 Mayıs Caddesi", "Pendik", 40.8800, 29.2340, 240, ANATOLIAN, 5),
    )
]
