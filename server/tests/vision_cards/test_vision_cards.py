import pytest

from dev.demo.pictures import draw_landscape
from tests.support.assertions import assert_error

JPEG = draw_landscape("sunset")


@pytest.fixture
async def image_key(ann):
    return await ann.upload_photo(JPEG)


async def get_photo_status(user, image_key):
    return (await user.send_request("GET", f"/media/{image_key}")).status_code


async def test_card_without_an_image_or_a_caption_is_refused(ann):
    assert_error(await ann.post_record("vision-cards", caption=" "), 422, "invalid_request")


async def test_edit_that_empties_a_card_is_refused(ann, image_key):
    card_id = await ann.create_record("vision-cards", imageKey=image_key)

    response = await ann.patch_record("vision-cards", card_id, imageKey=None)

    assert_error(response, 422, "invalid_request")


async def test_partners_caption_edit_keeps_the_image(ann, ben, image_key):
    card_id = await ann.create_record("vision-cards", imageKey=image_key)

    (await ben.patch_record("vision-cards", card_id, caption="A porch")).raise_for_status()

    assert await get_photo_status(ben, image_key) == 200


async def test_partner_can_replace_the_image(ann, ben, image_key):
    card_id = await ann.create_record("vision-cards", imageKey=image_key)
    new_key = await ben.upload_photo(JPEG)

    await ben.patch_record("vision-cards", card_id, imageKey=new_key)

    assert [await get_photo_status(ann, key) for key in (image_key, new_key)] == [404, 200]


async def test_deleting_a_card_deletes_its_image(ann, ben, image_key):
    card_id = await ann.create_record("vision-cards", imageKey=image_key)

    await ben.delete_record("vision-cards", card_id)

    assert await get_photo_status(ann, image_key) == 404


async def test_partners_unattached_upload_is_refused(ben, image_key):
    response = await ben.post_record("vision-cards", imageKey=image_key)

    assert_error(response, 422, "invalid_photo_key")
