from tests.support.assertions import assert_error


async def test_page_names_the_operator_as_text(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "OPERATOR_NAME", "Leaf & <Co>")
    monkeypatch.setattr(settings, "OPERATOR_CONTACT", "help@example.com")

    html = (await client.get("/privacy")).text

    assert "This server is run by Leaf &amp; &lt;Co&gt;." in html
    assert "contact help@example.com." in html


async def test_page_needs_no_operator_settings(client):
    html = (await client.get("/privacy")).text

    assert "ask whoever gave you the app" in html
    assert "is run by" not in html


async def test_unknown_asset_is_not_found(client):
    assert_error(await client.get("/page-assets/router.py"), 404, "not_found")
