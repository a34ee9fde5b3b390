async def list_gift_ideas(user, cursor=None):
    gift_ideas = (await user.get_sync_page(cursor))["giftIdeas"]
    return [(gift_idea["title"], gift_idea["wishItemId"]) for gift_idea in gift_ideas]


async def test_edit_reaches_the_authors_other_phone(ann):
    gift_idea_id = await ann.create_record("gift-ideas", title="Scarf")
    cursor = (await ann.get_sync_page())["cursor"]

    await ann.patch_record("gift-ideas", gift_idea_id, title="Green scarf")

    assert await list_gift_ideas(ann, cursor) == [("Green scarf", None)]


async def test_delete_reaches_the_authors_other_phone(ann):
    gift_idea_id = await ann.create_record("gift-ideas", title="Scarf")
    cursor = (await ann.get_sync_page())["cursor"]

    await ann.delete_record("gift-ideas", gift_idea_id)

    tombstones = (await ann.get_sync_page(cursor))["tombstones"]
    assert tombstones == [{"collection": "gift-ideas", "id": gift_idea_id}]


async def test_idea_outlives_its_wish(ann, ben, wish_id):
    await ann.create_record("gift-ideas", title="Camera", wishItemId=wish_id)

    await ben.call_api("DELETE", f"{ben.couple_path}/wish-items/{wish_id}")

    assert await list_gift_ideas(ann) == [("Camera", wish_id)]


async def test_idea_that_arrives_after_its_wish_was_deleted_is_kept(ann, ben, wish_id):
    await ben.delete_record("wish-items", wish_id)

    await ann.create_record("gift-ideas", title="Camera", wishItemId=wish_id)

    assert await list_gift_ideas(ann) == [("Camera", wish_id)]
