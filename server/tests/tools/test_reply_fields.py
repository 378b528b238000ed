from wherein.tools.reply_fields import remove_markdown


def test_emphasis_is_removed_but_exponents_stay():
    assert remove_markdown("- The **cost** is n**2 + (k+1)**2.") == "The cost is n**2 + (k+1)**2."
