from datetime import timedelta

from wherein.models.credits import Tier

STARTER_CREDITS = 5
LOT_LIFETIME = timedelta(days=90)
MONTHLY_CREDITS = {Tier.LITE: 80, Tier.STANDARD: 300, Tier.PRO: 1_000}
