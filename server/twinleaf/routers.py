from twinleaf.account_security.router import router as account_security_router
from twinleaf.anniversaries.router import router as anniversaries_router
from twinleaf.answers.router import router as answers_router
from twinleaf.auth.router import router as auth_router
from twinleaf.check_ins.router import router as check_ins_router
from twinleaf.comments.router import router as comments_router
from twinleaf.couple_details.router import router as couple_details_router
from twinleaf.custom_questions.router import router as custom_questions_router
from twinleaf.events.router import router as events_router
from twinleaf.export.router import router as export_router
from twinleaf.fund.router import router as fund_router
from twinleaf.gift_ideas.router import router as gift_ideas_router
from twinleaf.gratitudes.router import router as gratitudes_router
from twinleaf.health import router as health_router
from twinleaf.media.router import router as media_router
from twinleaf.memories.router import router as memories_router
from twinleaf.notifications.router import router as notifications_router
from twinleaf.pages.router import router as pages_router
from twinleaf.pairing.router import router as pairing_router
from twinleaf.plans.router import router as plans_router
from twinleaf.profiles.router import router as profiles_router
from twinleaf.questions.router import router as questions_router
from twinleaf.reactions.router import router as reactions_router
from twinleaf.reflections.router import router as reflections_router
from twinleaf.restore.router import router as restore_router
from twinleaf.seen.router import router as seen_router
from twinleaf.signals.router import router as signals_router
from twinleaf.songs.router import router as songs_router
from twinleaf.sync.router import router as sync_router
from twinleaf.unpairing.router import router as unpairing_router
from twinleaf.vision_cards.router import router as vision_cards_router
from twinleaf.wish_items.router import router as wish_items_router

# Routes are matched in order, so the most frequent request comes first.
ROUTERS = [
    sync_router,
    account_security_router,
    anniversaries_router,
    answers_router,
    auth_router,
    check_ins_router,
    comments_router,
    couple_details_router,
    custom_questions_router,
    events_router,
    export_router,
    fund_router,
    gift_ideas_router,
    gratitudes_router,
    health_router,
    media_router,
    memories_router,
    notifications_router,
    pages_router,
    pairing_router,
    plans_router,
    profiles_router,
    questions_router,
    reactions_router,
    reflections_router,
    restore_router,
    seen_router,
    signals_router,
    songs_router,
    unpairing_router,
    vision_cards_router,
    wish_items_router,
]
