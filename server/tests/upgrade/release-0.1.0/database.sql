CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);

CREATE TABLE public.anniversaries (
    title text NOT NULL,
    date date NOT NULL,
    recurs_yearly boolean NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.answer_comments (
    answer_id uuid NOT NULL,
    text text NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.answer_reactions (
    answer_id uuid NOT NULL,
    kind text NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.answers (
    question_id uuid NOT NULL,
    question_date date NOT NULL,
    text text NOT NULL,
    answered_on date NOT NULL,
    revealed_at timestamp with time zone,
    reveal_seen_at timestamp with time zone,
    reminded_at timestamp with time zone,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.check_ins (
    mood integer NOT NULL,
    note text,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.contributions (
    amount numeric NOT NULL,
    note text,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.couples (
    id uuid NOT NULL,
    creator_id uuid,
    invitee_id uuid,
    status text NOT NULL,
    active_id uuid GENERATED ALWAYS AS (
CASE
    WHEN (status = 'active'::text) THEN id
    ELSE NULL::uuid
END) STORED,
    start_date date NOT NULL,
    created_at timestamp with time zone NOT NULL,
    created_on date NOT NULL,
    dissolved_at timestamp with time zone,
    sync_epoch uuid NOT NULL,
    version bigint NOT NULL,
    details_version bigint NOT NULL,
    CONSTRAINT ck_couples_two_members CHECK (((status = 'dissolved'::text) OR ((creator_id <> invitee_id) IS TRUE)))
);

CREATE TABLE public.custom_questions (
    text text NOT NULL,
    question_date date NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.devices (
    id uuid NOT NULL,
    session_id uuid NOT NULL,
    user_id uuid NOT NULL,
    push_token text NOT NULL,
    platform text NOT NULL,
    endpoint_id text NOT NULL
);

CREATE TABLE public.email_codes (
    email_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    failed_attempt_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.funds (
    couple_id uuid NOT NULL,
    goal_name text NOT NULL,
    goal_amount numeric NOT NULL,
    currency text NOT NULL,
    version bigint NOT NULL
);

CREATE TABLE public.gratitudes (
    text text NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.idempotency_keys (
    couple_id uuid NOT NULL,
    request_digest bytea NOT NULL
);

CREATE TABLE public.invites (
    code text NOT NULL,
    creator_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.memories (
    title text NOT NULL,
    note text,
    happened_on date NOT NULL,
    photo_keys uuid[] NOT NULL,
    lat double precision,
    lng double precision,
    place_name text,
    is_capsule boolean NOT NULL,
    opens_at timestamp with time zone,
    opened_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.photos (
    key uuid NOT NULL,
    uploader_id uuid,
    couple_id uuid,
    parent_table text,
    parent_id uuid,
    byte_count integer NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.plans (
    title text NOT NULL,
    target_date date,
    status text NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.question_reminders (
    couple_id uuid NOT NULL,
    question_date date NOT NULL,
    question_id uuid NOT NULL,
    sender_id uuid NOT NULL,
    sent_at timestamp with time zone NOT NULL
);

CREATE TABLE public.questions (
    id uuid NOT NULL,
    day_index integer NOT NULL,
    text text NOT NULL,
    category text NOT NULL,
    available_on date NOT NULL
);

CREATE TABLE public.rate_limit_attempts (
    id uuid NOT NULL,
    key_hash bytea NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.reflections (
    prompt_text text NOT NULL,
    text text NOT NULL,
    shared boolean NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.signals (
    kind text NOT NULL,
    pattern integer[] NOT NULL,
    seen_at timestamp with time zone,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.songs (
    title text NOT NULL,
    artist text NOT NULL,
    link text,
    note text,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.tombstones (
    couple_id uuid NOT NULL,
    collection text NOT NULL,
    id uuid NOT NULL,
    viewer_id uuid NOT NULL,
    version bigint NOT NULL
);

CREATE TABLE public.user_sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    device_name text,
    created_at timestamp with time zone NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);

CREATE TABLE public.users (
    id uuid NOT NULL,
    email text NOT NULL,
    password_hash text,
    display_name text,
    photo_key uuid,
    time_zone text NOT NULL,
    couple_id uuid,
    muted_notification_kinds text[] NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.vision_cards (
    image_key uuid,
    caption text NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.wish_items (
    title text NOT NULL,
    link_text text,
    price numeric,
    got boolean NOT NULL,
    couple_id uuid NOT NULL,
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);

INSERT INTO public.alembic_version VALUES
	('d23fe0a91ef7');

INSERT INTO public.anniversaries VALUES
	('First date', '2021-05-07', true, '701e2535-05db-418c-988c-030d65de7d05', 'a7db5466-5f03-42c1-8c5f-c2371af9a94b', '012c815d-74d6-466a-98db-99a1eedc337c', 25, '2027-01-08 11:30:00.394726+00');

INSERT INTO public.answer_comments VALUES
	('7944367d-533b-475b-b8d7-6ba2a14842f8', 'It was upside down', '701e2535-05db-418c-988c-030d65de7d05', '115883ff-6627-439e-92b9-efd5404dd15e', '012c815d-74d6-466a-98db-99a1eedc337c', 9, '2027-01-06 12:00:01.968378+00'),
	('81d0989c-6ab5-4210-a289-5ec2ae53e088', 'I still have it', '701e2535-05db-418c-988c-030d65de7d05', 'ca540db0-b712-4379-9c44-4f388a2d0a08', '3d438a9e-76d8-4611-a659-f41a2db6c794', 10, '2027-01-06 12:00:01.989885+00');

INSERT INTO public.answer_reactions VALUES
	('7944367d-533b-475b-b8d7-6ba2a14842f8', 'love', '701e2535-05db-418c-988c-030d65de7d05', 'adb7f4cd-6057-4af0-b6e2-ee1c2feb0a64', '012c815d-74d6-466a-98db-99a1eedc337c', 7, '2027-01-06 12:00:01.93426+00'),
	('81d0989c-6ab5-4210-a289-5ec2ae53e088', 'laugh', '701e2535-05db-418c-988c-030d65de7d05', '333838ce-5c4b-4fc1-a674-582abd960d2e', '3d438a9e-76d8-4611-a659-f41a2db6c794', 8, '2027-01-06 12:00:01.954437+00');

INSERT INTO public.answers VALUES
	('0e5ed98e-46aa-4492-bc93-2e2c9060e1d0', '2027-01-06', 'You laughed at the map 🗺️', '2027-01-06', '2027-01-06 12:00:01.870178+00', NULL, NULL, '701e2535-05db-418c-988c-030d65de7d05', '7944367d-533b-475b-b8d7-6ba2a14842f8', '3d438a9e-76d8-4611-a659-f41a2db6c794', 4, '2027-01-06 12:00:01.870178+00'),
	('0e5ed98e-46aa-4492-bc93-2e2c9060e1d0', '2027-01-06', 'Your yellow raincoat', '2027-01-06', '2027-01-06 12:00:01.870178+00', '2027-01-06 12:00:01.886938+00', NULL, '701e2535-05db-418c-988c-030d65de7d05', '81d0989c-6ab5-4210-a289-5ec2ae53e088', '012c815d-74d6-466a-98db-99a1eedc337c', 5, '2027-01-06 12:00:01.825008+00'),
	('bf1afad7-bde5-4ab3-b110-f982c05352ca', '2027-01-08', 'SECRET answer', '2027-01-08', NULL, NULL, '2027-01-08 11:30:00.04034+00', '701e2535-05db-418c-988c-030d65de7d05', '91fbfdcf-5b66-4c59-b637-17c2a101896b', '012c815d-74d6-466a-98db-99a1eedc337c', 14, '2027-01-08 11:30:00.019413+00'),
	('666ba4fd-5fae-4f2f-94c7-238c85552747', '2027-01-08', 'SECRET custom answer', '2027-01-08', NULL, NULL, NULL, '701e2535-05db-418c-988c-030d65de7d05', '52d1432a-41c3-46e3-9f96-ac89c9de4383', '012c815d-74d6-466a-98db-99a1eedc337c', 16, '2027-01-08 11:30:00.081405+00');

INSERT INTO public.check_ins VALUES
	(4, 'A good day', '701e2535-05db-418c-988c-030d65de7d05', '1bc6b0ab-83ad-43a5-9929-f0575e7becbe', '3d438a9e-76d8-4611-a659-f41a2db6c794', 26, '2027-01-08 11:30:00.410102+00');

INSERT INTO public.contributions VALUES
	(300.50, 'January', '701e2535-05db-418c-988c-030d65de7d05', '6161b47b-89b1-4acc-94c1-6978f06426d6', '012c815d-74d6-466a-98db-99a1eedc337c', 35, '2027-01-08 11:30:00.59846+00'),
	(120, NULL, '701e2535-05db-418c-988c-030d65de7d05', '5c7f4f55-5ef6-4ffb-a46e-60627537bda4', '3d438a9e-76d8-4611-a659-f41a2db6c794', 36, '2027-01-08 11:30:00.616479+00');

INSERT INTO public.couples VALUES
	('701e2535-05db-418c-988c-030d65de7d05', '012c815d-74d6-466a-98db-99a1eedc337c', '3d438a9e-76d8-4611-a659-f41a2db6c794', 'active', DEFAULT, '2021-05-07', '2027-01-06 12:00:00.823239+00', '2027-01-06', NULL, '874ed9d4-291a-4dfc-b46e-05e563a824cf', 41, 2),
	('67ac7943-061c-4120-bd26-9835a5c03619', 'fe4ce3fa-241c-4549-9b77-ab3c2ba56656', 'dd3b398d-0418-42b4-8e50-f50ba11d7663', 'dissolved', DEFAULT, '2021-05-07', '2027-01-06 12:00:00.933348+00', '2027-01-06', '2027-01-06 12:00:02.247483+00', '5b3b4ce6-f388-4f7e-bfb0-caa20377c264', 3, 1),
	('8c6915f1-ff89-4c50-9632-9a4c6d11641b', '45b33ef9-09ee-4ecb-b7f6-500370f2f671', '738f960d-9316-4dd8-8d88-888a2f784bcc', 'active', DEFAULT, '2021-05-07', '2027-01-06 12:00:00.87083+00', '2027-01-06', NULL, 'c2b71905-5cd0-4e71-8f56-7306155d6ec4', 2, 1);

INSERT INTO public.custom_questions VALUES
	('Where shall we go in May?', '2027-01-08', '701e2535-05db-418c-988c-030d65de7d05', '666ba4fd-5fae-4f2f-94c7-238c85552747', '3d438a9e-76d8-4611-a659-f41a2db6c794', 15, '2027-01-08 11:30:00.063465+00');

INSERT INTO public.devices VALUES
	('c8db0772-afdd-41ea-9eff-7a87d6a498b2', '69f064ba-56b1-4538-809b-7ec7b72cd1c3', '012c815d-74d6-466a-98db-99a1eedc337c', 'Ann', 'ios', 'fake:Ann'),
	('f90b6630-21d7-464a-8be3-96570500e61b', '6aa7c0c3-ca2b-47de-a42b-44fc0841a611', '3d438a9e-76d8-4611-a659-f41a2db6c794', 'Ben', 'android', 'fake:Ben'),
	('61a52ef2-596a-43ec-b759-6ab6fca1a7a5', '8d50db34-6cb4-45c2-b272-4e21c1addee4', '45b33ef9-09ee-4ecb-b7f6-500370f2f671', 'Cat', 'ios', 'fake:Cat'),
	('52a5ac62-9c6c-4710-8d92-d1395d4cd72e', '7d4f6bfb-5291-4e7b-923a-1433d536f477', '738f960d-9316-4dd8-8d88-888a2f784bcc', 'Dan', 'ios', 'fake:Dan'),
	('fd9bc654-424a-4269-9cf1-2eb5fe8db84d', '1a9b6c9b-2742-4173-bacd-be21f04c7fea', 'fe4ce3fa-241c-4549-9b77-ab3c2ba56656', 'Eve', 'ios', 'fake:Eve'),
	('b1298359-be3c-44fe-85eb-467ac85b76e5', '75b79bff-6b79-4833-a12a-f96ad73e2df4', 'dd3b398d-0418-42b4-8e50-f50ba11d7663', 'Fay', 'ios', 'fake:Fay'),
	('cc6aef92-3da0-4ab0-acc6-cad5d1f9e3ec', 'b46bff2c-6bb1-4498-af8f-41050681b671', 'bf8102e9-c6fa-40d9-8e68-e1ff167b091d', 'Gus', 'ios', 'fake:Gus');

INSERT INTO public.funds VALUES
	('701e2535-05db-418c-988c-030d65de7d05', 'Japan', 4000.00, 'EUR', 34);

INSERT INTO public.gratitudes VALUES
	('Thank you for the soup', '701e2535-05db-418c-988c-030d65de7d05', '78b56b25-4694-4d5a-aec4-b5c8a3530d2a', '3d438a9e-76d8-4611-a659-f41a2db6c794', 27, '2027-01-08 11:30:00.436118+00');

INSERT INTO public.idempotency_keys VALUES
	('701e2535-05db-418c-988c-030d65de7d05', '\xafeb234cc553997ef2af633dc584045349e92e1e8ef8823ed2a6aa1a6ae6f974'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x1a6b3b57eeb75bd90403bdc6027ce5c7c0568d2e32dd6996a5a7948d8c2c7697'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xa57edc0746222a98ffd214fdf38774d523008e5011b45a2c8052ecd30f9a232d'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xa3fbd26c1071895b57fc00dad4dc22dd99b7ac49569d8f9930997071ecdd19d9'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x1c406c3379622b23492e89ca58247cab2941832af4972106dadb82951ee0df7c'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xae75aaf0970f8d0849e87bbe6a2ec22dee24b2d906295b45ec4cf7cedb0a3330'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x4ddf905bf360c003917ed5a2441e6fc5b2c46a887bd1017d4235daddfd8396ec'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x1034929ccd2ffa548cb7d609418a4d9540a2e58aa6845a0d89e20cc1380d24a3'),
	('67ac7943-061c-4120-bd26-9835a5c03619', '\xe2a6f749a91883c87542cc535846570fa6829396894eb90533ca6958e1f34ccb'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x478b0106accc162d165b32e96fc4200ca6285a708cc427feb7139eeb323ef1d1'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xa5407a20337ff8741e4f4d53df59605e1941c6b68a7b32a617ed8dad739e530f'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x2c01b2d7dd2151b89d4d04102c9a853f8e0625adc7bf5795784a83127b1fedc7'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xbce6bdcefb9996a64d8eec883ec590944d89972f8af861073ddedc5dc3d011b0'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x12df23618241b00b75869ca2bfc08ab362bb6d07bd446ff89183af551e03a0f4'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xada81f589c974408e3e2e9c685a0991d84cb8e6aa5aa378a241ecabdcebd50d9'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x7ea9f1ed58a7103a0d9c6c0b9f8115bb2736bf894eb6549502c09fae53bd2867'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x50d054a70decce9d25cabc29f5ee3d3260be3c6061688a2268eeeeb0570504aa'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xee4379374de99778d0d852caf54a4fe11353d0cc2e4304040ccb35b4aa0399f2'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xe1d164acb1f520e1ef8b217863129a7257bdbb0894061432bc05d3dc9908b6e0'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xaf0a76f0220c8a8f84248e010bf602bf5019239030cad1c4a262ad57355432c1'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xe7f0f1ecb4c290f7280319f2711bb1e88f5360032faa060b317d09b1502c7d3a'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xed12cd6367b53ea14638ad20212c2cfd51a4e9a614b203b25cb6f656b376e94c'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x0a96ad11de348e1f7a4832f83a32fe91f47c4b763fe3636a8d2d1a13874c9de4'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x092a6375f5749dc365a9b7dbdfe0b8835b17b852f46a3fef86a31e122783117c'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x4dbf078ff8bf0bc08cf53be94f150b5dbfc6f15dfbcbf629a8792a22a3b987b0'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xcfc298a6b81df8335400ba337bf16f24d31429f2527290dfcfad740650ed24fa'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xedaa586d00cd6bac2da43c8df6d1525104d16fa30280adef12cb78460d6c62a7'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xd636b9bf6e49e615526fc508852f8825de4b04b38102d480b5d023d18acc4769'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xd4cb0f5c3b7e5cd9fe8f28dd801a6262e613412cdc612af93282c5c597009c09'),
	('701e2535-05db-418c-988c-030d65de7d05', '\x6ae93c5007c5a8e39687987f5ff0a8326659e270fd1d53be691ccdb5aafec553'),
	('701e2535-05db-418c-988c-030d65de7d05', '\xa127510f2349b93df4bd562e5c4e6d7f3f68c6b8654c577d6d5c68f76e313796'),
	('8c6915f1-ff89-4c50-9632-9a4c6d11641b', '\xc9f9a4bbab3cb2cf92af94d1732fac851ae0b32419cbf9b803941e5f88663229');

INSERT INTO public.invites VALUES
	('UVTPN3', 'bf8102e9-c6fa-40d9-8e68-e1ff167b091d', '2027-01-09 11:30:00.785311+00');

INSERT INTO public.memories VALUES
	('The lake', NULL, '2026-08-02', '{89b6564d-b466-4981-8661-42d9903cb5d6}', NULL, NULL, NULL, false, NULL, NULL, '2027-01-06 12:00:02.074731+00', '67ac7943-061c-4120-bd26-9835a5c03619', '7fd9c4eb-0df3-4b95-8c66-75e68914e780', 'fe4ce3fa-241c-4549-9b77-ab3c2ba56656', 2, '2027-01-06 12:00:02.074731+00'),
	('First snow', 'Two lines
of text', '2027-01-03', '{9cf13fc6-2b5f-4034-9fce-0bc14034a5a6,d2a7a875-a4ca-49d2-afdf-f12128e32a99}', 52.52, 13.405, 'Berlin', false, NULL, NULL, '2027-01-08 11:30:00.17858+00', '701e2535-05db-418c-988c-030d65de7d05', '70f72675-d8fa-46ed-aa04-2f4e36787908', '012c815d-74d6-466a-98db-99a1eedc337c', 17, '2027-01-08 11:30:00.17858+00'),
	('For February', 'SECRET capsule note', '2027-01-08', '{a82651a4-ba56-42e9-9996-380daaa549f5}', 48.85, 2.35, 'SECRET capsule place', true, '2027-02-01 08:00:00+00', NULL, '2027-01-08 11:30:00.232867+00', '701e2535-05db-418c-988c-030d65de7d05', '13b69282-d0f1-4edd-9e8c-80106bac0979', '012c815d-74d6-466a-98db-99a1eedc337c', 18, '2027-01-08 11:30:00.232867+00'),
	('For Friday', 'Good morning', '2027-01-06', '{18d19b94-a84b-4d50-8113-5dea47d0780a}', NULL, NULL, NULL, true, '2027-01-08 09:00:00+00', '2027-01-08 11:30:00.30217+00', '2027-01-06 13:00:00+00', '701e2535-05db-418c-988c-030d65de7d05', 'dca869d3-e58b-4ed3-a8e8-fc823632804a', '3d438a9e-76d8-4611-a659-f41a2db6c794', 20, '2027-01-06 13:00:00+00');

INSERT INTO public.photos VALUES
	('1f233afe-21f5-4ce1-9fc1-f60cb52734fb', '012c815d-74d6-466a-98db-99a1eedc337c', NULL, 'users', '012c815d-74d6-466a-98db-99a1eedc337c', 1328, '2027-01-06 12:00:01.724735+00'),
	('89b6564d-b466-4981-8661-42d9903cb5d6', 'fe4ce3fa-241c-4549-9b77-ab3c2ba56656', '67ac7943-061c-4120-bd26-9835a5c03619', 'memories', '7fd9c4eb-0df3-4b95-8c66-75e68914e780', 1350, '2027-01-06 12:00:02.041091+00'),
	('9cf13fc6-2b5f-4034-9fce-0bc14034a5a6', '012c815d-74d6-466a-98db-99a1eedc337c', '701e2535-05db-418c-988c-030d65de7d05', 'memories', '70f72675-d8fa-46ed-aa04-2f4e36787908', 18656, '2027-01-08 11:30:00.136147+00'),
	('d2a7a875-a4ca-49d2-afdf-f12128e32a99', '012c815d-74d6-466a-98db-99a1eedc337c', '701e2535-05db-418c-988c-030d65de7d05', 'memories', '70f72675-d8fa-46ed-aa04-2f4e36787908', 1352, '2027-01-08 11:30:00.156278+00'),
	('a82651a4-ba56-42e9-9996-380daaa549f5', '012c815d-74d6-466a-98db-99a1eedc337c', '701e2535-05db-418c-988c-030d65de7d05', 'memories', '13b69282-d0f1-4edd-9e8c-80106bac0979', 1348, '2027-01-08 11:30:00.201384+00'),
	('18d19b94-a84b-4d50-8113-5dea47d0780a', '3d438a9e-76d8-4611-a659-f41a2db6c794', '701e2535-05db-418c-988c-030d65de7d05', 'memories', 'dca869d3-e58b-4ed3-a8e8-fc823632804a', 1352, '2027-01-08 11:30:00.2544+00'),
	('99e577a0-8fac-4333-b4f3-3b50702a7733', '3d438a9e-76d8-4611-a659-f41a2db6c794', '701e2535-05db-418c-988c-030d65de7d05', 'vision_cards', 'f3a2adc2-c966-447e-aebc-e426766fea71', 1352, '2027-01-08 11:30:00.524582+00'),
	('22896197-713a-41a8-81a9-f76cbd1a142f', '012c815d-74d6-466a-98db-99a1eedc337c', '701e2535-05db-418c-988c-030d65de7d05', NULL, NULL, 1352, '2027-01-08 11:30:00.745699+00');

INSERT INTO public.plans VALUES
	('Night train', '2027-05-01', 'planned', '701e2535-05db-418c-988c-030d65de7d05', '26a24f43-7365-4f6c-aed0-ef09efe6c50f', '012c815d-74d6-466a-98db-99a1eedc337c', 28, '2027-01-08 11:30:00.448319+00'),
	('Paint the hall', NULL, 'done', '701e2535-05db-418c-988c-030d65de7d05', 'bd22d064-5d6e-4f8b-84f4-f751f6b473b4', '3d438a9e-76d8-4611-a659-f41a2db6c794', 29, '2027-01-08 11:30:00.458425+00');

INSERT INTO public.question_reminders VALUES
	('701e2535-05db-418c-988c-030d65de7d05', '2027-01-08', 'bf1afad7-bde5-4ab3-b110-f982c05352ca', '012c815d-74d6-466a-98db-99a1eedc337c', '2027-01-08 11:30:00.04034+00');

INSERT INTO public.questions VALUES
	('0e5ed98e-46aa-4492-bc93-2e2c9060e1d0', 0, 'What is the very first thing you remember noticing about me?', 'memories', '0001-01-01'),
	('33be692c-836c-463a-a712-c5abffb0357f', 1, 'If we opened a tiny shop, what would it sell?', 'playful', '0001-01-01'),
	('bf1afad7-bde5-4ab3-b110-f982c05352ca', 2, 'What small thing did I do lately that you liked more than I realised?', 'appreciation', '0001-01-01'),
	('2aeb45d4-52fb-44bf-9b0d-9339a3fec140', 3, 'What smell takes you straight back to being ten?', 'about_you', '0001-01-01'),
	('b62450bd-3a1b-4296-9058-3be3c9f73830', 4, 'If we could wake up anywhere tomorrow, where would you choose?', 'adventures', '0001-01-01'),
	('986c6994-07a0-49d7-8b38-9363ea46386c', 5, 'Which ten minutes of your day do you look forward to most?', 'everyday', '0001-01-01'),
	('7a6d9c89-3287-4abd-9145-16a6f28e8844', 6, 'Which object would make any place feel like home to you?', 'home', '0001-01-01'),
	('2636a089-895d-4dbd-b1e6-19d372ebfbee', 7, 'What little tradition would you like us to start this year?', 'future', '0001-01-01'),
	('6a3a3ee8-f551-420d-89ae-96bc25878d21', 8, 'Which of my phrases have you caught yourself using?', 'playful', '0001-01-01'),
	('277f7253-fe10-4206-87a2-ba9c6d803be5', 9, 'Which ordinary day with me would you happily live twice?', 'memories', '0001-01-01'),
	('b78fb65c-1280-4291-b936-467a2d968f11', 10, 'When you boast about me to other people, what do you tell them?', 'appreciation', '0001-01-01'),
	('9352e5c4-48bb-41d9-bdb7-0de1d9d6cdfa', 11, 'What would you cook for us with a whole free day?', 'home', '0001-01-01'),
	('446b927e-bea7-413b-945d-2c052a3d990d', 12, 'We''ve both been arrested. What do our friends assume we did?', 'playful', '0001-01-01'),
	('c56faaa3-d286-4727-81a0-5185c3e00b3f', 13, 'What was the last thing you saw that made you think of me?', 'everyday', '0001-01-01'),
	('7b18b525-75be-4147-96f3-01182f993371', 14, 'When have we laughed so hard that we couldn''t explain why?', 'memories', '0001-01-01'),
	('4d48b27b-18c1-41aa-be62-184c1d403d91', 15, 'Picture us at ninety, side by side on a bench. What are we talking about?', 'future', '0001-01-01'),
	('bff9e4f2-34b0-40b2-a0f8-0a125d6f985c', 16, 'What are you oddly good at that hardly ever comes up?', 'about_you', '0001-01-01'),
	('08dd94eb-7811-4fc9-9d7c-1526bede748b', 17, 'Which photo of me do you love most, and what is it about that one?', 'appreciation', '0001-01-01'),
	('96dbfa4e-d606-43c0-add2-f48ee585f593', 18, 'Two train tickets, one small bag, back by midnight. Where are we going?', 'adventures', '0001-01-01'),
	('bb777632-338c-474a-b36c-7ac2b0a1ac3b', 19, 'Which animal do I turn into when I''m hungry?', 'playful', '0001-01-01'),
	('48c7bca3-4687-4fff-8ac0-9cd019b138fb', 20, 'How did you first describe me to a friend?', 'memories', '0001-01-01'),
	('2ebd6a3a-702a-4dbd-a45f-1d85d3deeeb2', 21, 'Behind the bookcase is a secret room, just for us. What''s in it?', 'home', '0001-01-01'),
	('363975a9-3bd1-4bdc-b111-92fe0b4e6327', 22, 'What costs almost nothing and improves your day every time?', 'everyday', '0001-01-01'),
	('a537aa0b-b754-499b-b2ba-8ee70e55d144', 23, 'What am I usually doing when you catch yourself smiling at me?', 'appreciation', '0001-01-01'),
	('beb95251-44ee-444e-a528-e7fc35ffc962', 24, 'What would you love us to be complete beginners at together?', 'future', '0001-01-01'),
	('4765eb77-3201-4537-95fc-bc609ef5ffb6', 25, 'If we''d met aged eight, what would you have asked me to play?', 'about_you', '0001-01-01'),
	('90c4fa99-0261-4cd0-8652-688d1be079c8', 26, 'Which song has become ours without either of us deciding it?', 'memories', '0001-01-01'),
	('3afeec60-d7c4-4b89-b92e-24b7a4dd3714', 27, 'At which very specific thing could the two of us be world champions?', 'playful', '0001-01-01'),
	('97233309-83fc-4dec-bce0-f34d06768515', 28, 'Where have you been without me that you''d love to show me?', 'adventures', '0001-01-01'),
	('ec9975bc-0e5a-4ddb-ac48-c57f45f2d2ee', 29, 'Which boring thing becomes fun when I come along?', 'appreciation', '0001-01-01'),
	('18e461e3-2fc5-42a7-8af8-67c529ec93e9', 30, 'What do you remember fondly about the worst place you''ve ever lived?', 'home', '0001-01-01'),
	('938405ed-b554-4ac7-aad9-224111874dfe', 31, 'When do you most like the sound of my voice?', 'appreciation', '0001-01-01'),
	('6f9f910d-ea4a-454c-b6cb-21a13800d476', 32, 'I''m taking you on a mystery trip and you get one clue. What do you ask?', 'adventures', '0001-01-01'),
	('7e66c9a3-c477-4211-8fa0-df4f9d1703ff', 33, 'What happened this week that seemed too small to tell me about?', 'everyday', '0001-01-01'),
	('5f0a2407-9cde-4725-bce4-8dbbaa89256e', 34, 'Which tree or flower feels like yours?', 'about_you', '0001-01-01'),
	('c13bf00c-3016-433d-8307-2506f8c52166', 35, 'What goes into the ice cream flavour named after us?', 'playful', '0001-01-01'),
	('453485cf-5139-43d2-b5b1-478623f18cbb', 36, 'Which of our current tastes will make us wince in twenty years?', 'future', '0001-01-01'),
	('12c3ff8f-1014-40b1-9de5-b4dc56f6441f', 37, 'Think back to this time last year. What was filling your days?', 'memories', '0001-01-01'),
	('05fb4811-8cf8-4669-ac58-6dbfbddcd338', 38, 'What keeps you up past the time you meant to go to bed?', 'everyday', '0001-01-01'),
	('e396ff5c-cc58-4f17-863a-20d5e9681abd', 39, 'Which outfit of mine is fixed in your memory, and where were we?', 'memories', '0001-01-01'),
	('10591b85-8fea-4e67-8da5-d1182a383ed9', 40, 'You have fifteen seconds to give a speech about me. What makes the cut?', 'appreciation', '0001-01-01'),
	('f5d34512-0d00-467b-8f77-88414e8a30e5', 41, 'What did you teach yourself, just because you wanted to know how?', 'about_you', '0001-01-01'),
	('06ba91f4-e85e-4252-aa8a-00976d8ac3bb', 42, 'Which oddly specific trophy should I be handed tonight?', 'playful', '0001-01-01'),
	('1eab7319-9837-4957-bbeb-c922a3ed0595', 43, 'What are you looking forward to about being older?', 'future', '0001-01-01'),
	('1c267c41-f522-4a47-a794-0fc6cfea9cbc', 44, 'If we lent a hand somewhere for a week, where would you want to be useful?', 'adventures', '0001-01-01'),
	('692931ed-21b0-4212-9bcc-5582259cd24e', 45, 'Which wild visitor would you like to have turning up at the window each day?', 'home', '0001-01-01'),
	('eb82b0b2-5b5e-4794-a572-d51f5cc422d7', 46, 'What do you like watching me do with great concentration?', 'appreciation', '0001-01-01'),
	('963925f9-6059-43ed-958c-fe78e4a84d52', 47, 'Time freezes for everyone but us for an hour. What mischief do we make?', 'playful', '0001-01-01'),
	('78b84382-07e5-45b8-a314-70ab91f60d66', 48, 'What were the rules of a game you made up as a child?', 'memories', '0001-01-01'),
	('a8bf4443-4d87-4a56-90be-eaa8b6ec26a8', 49, 'Which dish should we practise until it''s famous among our friends?', 'future', '0001-01-01'),
	('31b8e240-c2fb-4656-b888-1c42c44981b2', 50, 'Who is the familiar stranger in your routine, and what life have you invented for them?', 'everyday', '0001-01-01'),
	('55192764-6cb5-4b92-adf2-7c3a5cb8736d', 51, 'What piece of advice are you glad you ignored?', 'about_you', '0001-01-01'),
	('81ac33ad-0b91-43af-ba50-286059935f68', 52, 'For one day I''ll say yes to any outing you suggest. What''s your opening move?', 'adventures', '0001-01-01'),
	('8b5b081d-c866-405d-b017-33e4385a56e6', 53, 'If you could see one statistic about your past month, which would you ask for?', 'everyday', '0001-01-01'),
	('d4d1264c-3d5c-4567-8c60-58df323e109e', 54, 'What does a sofa need to get right?', 'home', '0001-01-01'),
	('0c3fe561-7044-4fef-a495-6203a5ee40c1', 55, 'Of everything I''ve given you, what has the best story attached?', 'memories', '0001-01-01'),
	('cfdb2b08-2777-4628-a3ac-fcf61f3f233b', 56, 'For which kind of problem am I the first person you''d ring?', 'appreciation', '0001-01-01'),
	('13efadc7-7817-471e-8e31-5dbf198e6bf5', 57, 'What do you dislike now that you suspect you''ll come round to?', 'future', '0001-01-01'),
	('7c2c896a-46fc-4ed1-87a2-48ed44e8a1d9', 58, 'Which emoji is missing from the world that we''d use every day?', 'playful', '0001-01-01'),
	('14ee14d8-ef0f-462d-9fcc-aacc52fbd8fc', 59, 'What would you most like to have two minutes from the front door?', 'home', '0001-01-01'),
	('b080eae1-ff59-44b8-bb0e-b1bc0e988c34', 60, 'Where should we go to lie on our backs and look at the stars?', 'adventures', '0001-01-01'),
	('694ee230-7e06-49a8-937e-a4765584c230', 61, 'Which line from a film, poem or advert has lodged in you for good?', 'about_you', '0001-01-01'),
	('63369608-ed02-44ba-bc15-0df00cf0a29a', 62, 'What have you enjoyed watching me get better at?', 'appreciation', '0001-01-01'),
	('f7583667-85b7-4eef-9da9-fe5d3686ea8d', 63, 'When did you first notice yourself saying ''we''?', 'memories', '0001-01-01'),
	('b198d84e-f524-4b7c-b336-c561e11ba1c9', 64, 'Which harmless instruction do you routinely ignore?', 'everyday', '0001-01-01'),
	('748a781b-cd72-4099-b337-156fef200dce', 65, 'What''s the most dignified possible name for a tortoise of ours?', 'playful', '0001-01-01'),
	('0ef691a5-c3f6-4124-82b6-567e7c0f86ae', 66, 'Which meal should we promise ourselves for the next time there''s something to celebrate?', 'future', '0001-01-01'),
	('2c1b0412-6c99-4855-b635-fd7b6c31cdf9', 67, 'We''re spending a season working somewhere remote. What have we signed up for?', 'adventures', '0001-01-01'),
	('2c5d84c1-06f1-4d89-a38b-0248272859de', 68, 'Which tiny matter will you never, ever change your mind about?', 'about_you', '0001-01-01'),
	('577a7250-df15-4523-bf3b-36c38af3bfaa', 69, 'What do you remember about your first night in the place you live now?', 'home', '0001-01-01'),
	('59b70d47-d6e5-4be6-8a25-bddcf5b9cb9d', 70, 'We have a rowing boat and a whole afternoon. Who does what?', 'adventures', '0001-01-01'),
	('b5409e79-2846-4977-90a0-d96cc29203ab', 71, 'Which game between us deserves a rematch?', 'memories', '0001-01-01'),
	('ed133358-c744-4d72-8bcc-f9480791d6e7', 72, 'Give your day so far as a weather report. What are the conditions?', 'everyday', '0001-01-01'),
	('a1612633-d8ab-461f-961e-055ae187344e', 73, 'What''s the title of your unauthorised biography of me?', 'playful', '0001-01-01'),
	('a6442e59-268e-4bd3-b5f9-3c627ac04a61', 74, 'Which of my things do you like just because it''s mine?', 'appreciation', '0001-01-01'),
	('13b4cb9b-7ec5-43bf-a063-826a6cefc623', 75, 'You''re leaving a note in a coat for yourself to find next year. What does it say?', 'future', '0001-01-01'),
	('124c18e1-9de2-4dee-87e0-40bb92f7426c', 76, 'What would I teach at a school for entirely unnecessary skills?', 'playful', '0001-01-01'),
	('2f9bc31e-264a-4101-90d5-aa70cec5ed43', 77, 'Which food are you going through a phase with at the moment?', 'everyday', '0001-01-01'),
	('8b61cf43-0a34-497c-a06a-0512c83562b9', 78, 'We have one shelf to tell visitors who we are. What do you put on it?', 'home', '0001-01-01'),
	('ca52edc5-188a-4d9a-ac06-5075835c7c49', 79, 'Which fictional character felt a bit too much like you?', 'about_you', '0001-01-01'),
	('0b004443-7654-44e3-abb5-d90343df06f2', 80, 'What''s the best thing we''ve ever sat or stood in an audience for?', 'memories', '0001-01-01'),
	('628fb0ad-be5d-4b5c-a2dc-2897eb5b37be', 81, 'If one bit of housework did itself for ever, which would you choose?', 'home', '0001-01-01'),
	('60edefa4-5f67-49cc-a3d1-83534fccf42c', 82, 'Why are we on the front page of the local paper?', 'playful', '0001-01-01'),
	('a48f5c73-7af2-4e7d-b4fd-b07a4f266570', 83, 'What was worth being allowed to stay up late for when you were little?', 'memories', '0001-01-01'),
	('a36d40c3-8074-4025-a695-ce629179e4b3', 84, 'Which older person or pair makes you look forward to getting there?', 'future', '0001-01-01'),
	('d87526ab-256b-4229-b105-8b5bbf49af48', 85, 'What do I always share with you without being asked?', 'appreciation', '0001-01-01'),
	('d20f5b1e-cb15-41f2-a629-e5b7e985c570', 86, 'We''re stranded overnight in a village with one street. How do we spend the evening?', 'adventures', '0001-01-01'),
	('93f585d2-c3ff-4cc8-b049-7c743f6aa26c', 87, 'Which few seconds of a song do you wait for every time?', 'about_you', '0001-01-01'),
	('471f0cc9-78ee-49d9-9a3b-4880e82e3153', 88, 'What can you picture me being brilliant at that I haven''t tried yet?', 'future', '0001-01-01'),
	('a42d0d30-f92f-4775-a17f-d3ca56471aeb', 89, 'A llama has followed you all day and I''m about to notice. How do you introduce it?', 'playful', '0001-01-01'),
	('38b72ed7-2059-4bc5-b485-540534a0baf8', 90, 'Which short-lived hobby did you throw yourself into hardest?', 'about_you', '0001-01-01'),
	('334b3ab2-c9c3-4cff-8629-25b7f0cd2efe', 91, 'What do you enjoy about the way my mind works?', 'appreciation', '0001-01-01'),
	('19f97200-dd32-4fdf-b648-526836d83de1', 92, 'Apart from me, who have you most enjoyed talking to this week?', 'everyday', '0001-01-01'),
	('e4d96bbe-cf7d-49ef-8871-4ee55c90dce9', 93, 'What''s the nearby place you keep meaning to visit and never have?', 'adventures', '0001-01-01'),
	('5f97d909-99ad-4258-beab-fcbf59f121ac', 94, 'Which embarrassing moment has finally become funny?', 'memories', '0001-01-01'),
	('7251d0f7-65a6-4042-a447-e7e878adcf42', 95, 'What are you saving for best that we should just use?', 'home', '0001-01-01'),
	('145e6f06-4402-4880-a414-ea9d46de2dba', 96, 'Look around. What''s the best colour in sight, and what is it on?', 'everyday', '0001-01-01'),
	('c0df4495-c82d-4e3c-b151-c8583d766319', 97, 'What would you like to pick, catch or dig up, and then eat the same day?', 'adventures', '0001-01-01'),
	('11e295f9-e015-47c7-a308-3957f1514acc', 98, 'Which quiz round would sink the two of us without a trace?', 'playful', '0001-01-01'),
	('66f985d9-047a-462f-b3dd-50c5b1ffc7a6', 99, 'What did I once say in passing that you''ve never forgotten?', 'memories', '0001-01-01'),
	('336ca727-affb-4989-9f9d-e7c965ca5254', 100, 'When the season next turns, what''s the first thing you want to do?', 'future', '0001-01-01'),
	('880c92f0-2abd-47f4-ac41-2dc947a73242', 101, 'What do you like more about yourself since knowing me?', 'appreciation', '0001-01-01'),
	('6237213f-5094-49f7-ba21-e4bdb41b6d9d', 102, 'Which old-fashioned thing would you like to see make a comeback?', 'about_you', '0001-01-01'),
	('28922587-7663-47b7-aa24-5a28a5b535e5', 103, 'We''re building a blanket fort to a professional standard. What are the key features?', 'home', '0001-01-01'),
	('9392d2f9-bcfb-4191-96fa-33f19e207800', 104, 'What''s the laziest holiday you can possibly design?', 'adventures', '0001-01-01'),
	('884083d0-535b-4cee-97b7-2dc2d951ac18', 105, 'If I were a dog, what would I be in trouble for?', 'playful', '0001-01-01'),
	('64e4e19d-0f36-43b9-87f3-957e41edeb1c', 106, 'The fridge is nearly empty. What''s your signature emergency dinner?', 'everyday', '0001-01-01'),
	('dcc845bd-e2cc-40dc-801d-762ab4748fa6', 107, 'Which small gesture of mine makes you feel looked after?', 'appreciation', '0001-01-01'),
	('cfa1087b-992e-48ce-bdfd-8cb397d8e43d', 108, 'What was the first odd little fact you learned about me?', 'memories', '0001-01-01'),
	('8f36c530-5d86-427e-b13c-4614b714c92c', 109, 'How do you reward yourself for finishing something tedious?', 'everyday', '0001-01-01'),
	('62befd97-4de2-4379-8321-c8868e942b96', 110, 'Which town have you passed through and thought, ''I could live here''?', 'home', '0001-01-01'),
	('9c10173b-9a40-4f2a-abe0-1f40b0f1368f', 111, 'What do you feel hopeful about when you think of the world in fifty years?', 'future', '0001-01-01'),
	('41c7de40-c9fe-4523-93bc-31e4f6cb70a7', 112, 'You''re writing the fortune cookie I''ll open next. What does it predict?', 'playful', '0001-01-01'),
	('b2ae5184-e70d-4567-902d-6c3e36fe3a84', 113, 'Which sound do you love that most people wouldn''t notice?', 'about_you', '0001-01-01'),
	('1c6bc951-ae61-4e52-88c2-2edbbd82c367', 114, 'What''s the one well-made thing you''d like to buy once and keep for ever?', 'future', '0001-01-01'),
	('f5edb860-75d6-4931-aa2a-68cbe724888a', 115, 'Write the postcard from our next trip before we''ve been. What does it say?', 'adventures', '0001-01-01'),
	('0525fb82-757d-40c7-ade6-acf63d9d5af6', 116, 'What was the first thing you ever saved up for?', 'memories', '0001-01-01'),
	('e91636dd-114a-41ea-bd0f-3a006968c130', 117, 'How do I manage to cheer you up when you had no plans to be cheered?', 'appreciation', '0001-01-01'),
	('362d97a2-2f99-43b4-bac1-06dfbb93e021', 118, 'What''s your favourite memory of us near water?', 'memories', '0001-01-01'),
	('bc6f4ef6-b5e6-4921-adf6-a99ca3ac5adf', 119, 'Which piece of clothing would you wear daily if nobody kept track?', 'everyday', '0001-01-01'),
	('04611b78-2657-44c7-b07b-7fd654ae587e', 120, 'How do you feel about your name, and what else might have suited you?', 'about_you', '0001-01-01'),
	('ea771fcd-a672-49c6-b857-83e93742af29', 121, 'You''re dedicating a book to me in one line. How does it read?', 'appreciation', '0001-01-01'),
	('2ce2369e-abdb-4494-861f-1a3476d19598', 122, 'What would you miss most about your neighbourhood if you left?', 'home', '0001-01-01'),
	('9fa0a984-a3de-4fd9-a9ca-74c995fac016', 123, 'Which trade would you love to try for exactly one week?', 'about_you', '0001-01-01'),
	('366dca6e-d70d-4259-a07b-6f1162262b02', 124, 'What''s the smallest adventure we could fit into the next seven days?', 'adventures', '0001-01-01'),
	('e84d0e40-9408-4264-9107-249da7207711', 125, 'If I came with a care label, what would it say?', 'playful', '0001-01-01'),
	('d397b880-9a6f-4dff-96e0-ff76fc81d97e', 126, 'How did you and your oldest friend find each other?', 'memories', '0001-01-01'),
	('021acc78-c363-4eac-a4d6-435f4dfeb558', 127, 'What about life right now will we be nostalgic for one day?', 'future', '0001-01-01'),
	('d0be3b2a-14b0-46b3-8f45-a75d4d6fbed3', 128, 'Where have you felt furthest from everything you know?', 'adventures', '0001-01-01'),
	('343728fa-705d-4fa4-9271-d81e21d79dd6', 129, 'Instead of ''How was your day?'', what would you enjoy being asked?', 'everyday', '0001-01-01'),
	('2a64ea3a-1f5e-482d-b9c2-dc797796b0db', 130, 'As neighbours, what would the two of us become known for?', 'home', '0001-01-01'),
	('7366deb6-7b2b-4e27-8735-df833f97cdee', 131, 'Who plays me in the film of our lives, and what do they get wrong?', 'playful', '0001-01-01'),
	('3acb4846-c3eb-4d5b-9d9e-d8897a7a2ffa', 132, 'What did you once refuse to eat and now can''t get enough of?', 'about_you', '0001-01-01'),
	('f5283137-bf8f-43b5-a2d1-6aa55c92950c', 133, 'When I''m not there, what do you hear me saying in your head?', 'appreciation', '0001-01-01'),
	('72b743e6-abce-4800-88c6-4afd847a22df', 134, 'Which early message to me took you the longest to write?', 'memories', '0001-01-01'),
	('80235a93-e200-4420-a2f5-bbbff842d867', 135, 'The town is putting up a statue of you. What pose do you insist on?', 'playful', '0001-01-01'),
	('3af685cf-f379-4a2d-8523-864df46bf339', 136, 'What would an honest doormat say at your door?', 'home', '0001-01-01'),
	('bab82c80-01e9-4a84-af2e-c5675bc179dc', 137, 'Where would we go on a tandem, and who gets to steer?', 'adventures', '0001-01-01'),
	('a47664f7-49f4-447d-b80b-c625f9c57aae', 138, 'If you wrote a book one day, which shelf would it end up on?', 'future', '0001-01-01'),
	('7684da0f-3460-4544-8e5b-32d9117fcaeb', 139, 'What did I remember about you that you never expected me to?', 'appreciation', '0001-01-01'),
	('a3505c52-291a-4439-b509-4bc87a4f1816', 140, 'Which playground craze swept you up completely?', 'memories', '0001-01-01'),
	('60eb3fab-d1b2-4d6f-8618-f1bbdb989411', 141, 'Talk me through it: how is your perfect hot drink made?', 'everyday', '0001-01-01'),
	('48c3e3d6-e79e-4cb3-ac38-e67fe5eda427', 142, 'What is your most unreasonable pet hate?', 'about_you', '0001-01-01'),
	('4690fd57-2e8d-447a-ae80-c3dcac4d5b87', 143, 'Which aisle of the supermarket slows you down?', 'everyday', '0001-01-01'),
	('cdf46147-7fe8-44e9-bd7c-5b6aab418ae2', 144, 'How would you describe my dancing to someone who has to identify it?', 'playful', '0001-01-01'),
	('69e5281b-bc28-4653-b5c3-95d059dc4476', 145, 'What would you want sliding past the window of our sleeper train?', 'adventures', '0001-01-01'),
	('b67f3479-9228-40ad-98cd-fdd040124112', 146, 'When you walk into somewhere new, what do you notice first?', 'about_you', '0001-01-01'),
	('368f1a12-7974-4e38-8908-d051948b02ad', 147, 'What about the present day will we struggle to explain to young people?', 'future', '0001-01-01'),
	('e4bc8cac-8424-478f-9b59-08e10b0a1f93', 148, 'Think of a kitchen from your childhood. What''s happening in it?', 'home', '0001-01-01'),
	('11f60a68-7d22-4e39-a632-4b4ea9686689', 149, 'Which slightly daft thirty-day challenge would you take on with me?', 'future', '0001-01-01'),
	('a41a7de1-dedd-46d7-be59-2dfe4202684f', 150, 'What did we do all the time for a while that would be fun to bring back?', 'memories', '0001-01-01'),
	('79964584-7176-4157-a899-92f88aa876dc', 151, 'You must spend a fortune by sunset on something useless. What do you buy?', 'playful', '0001-01-01'),
	('8acdb885-ca00-475d-8e83-8e9f07ace0c5', 152, 'Which five-minute task have you been putting off for the longest?', 'everyday', '0001-01-01'),
	('71dcd1a1-4e8b-4b87-8dc7-96ec570bede1', 153, 'The action figure of me comes with two accessories. What are they?', 'playful', '0001-01-01'),
	('3a03c01d-cece-48b9-8841-665e9995e3cb', 154, 'What about me hasn''t changed a bit, to your delight?', 'appreciation', '0001-01-01'),
	('4673d2e0-5428-4e74-927e-77a2d1476d5a', 155, 'Which spot where you live is unofficially yours, and what makes it the best?', 'home', '0001-01-01'),
	('d08d21ed-931e-4ad4-a66d-8d44cbf32f13', 156, 'What would you be willing to let a coin toss decide on our next day out?', 'adventures', '0001-01-01'),
	('555a53ed-f7ff-4339-b14f-fc3ccbc920b6', 157, 'When you get good news and nobody''s around, what do you do?', 'about_you', '0001-01-01'),
	('dd6b8c52-acb4-4453-a1d3-c4a4b0430827', 158, 'Which morning with me would you put in a frame?', 'memories', '0001-01-01'),
	('bb670a57-5b4f-4c29-ac6e-cd0f94c34c21', 159, 'What did you love once that you''d like to find your way back to?', 'future', '0001-01-01'),
	('8aef6146-bccf-4722-ad91-c4ec8b38a089', 160, 'When everything goes a bit wrong, what are you glad I bring to it?', 'appreciation', '0001-01-01'),
	('0db560fe-929c-4dd7-99ed-52fa0e4022a8', 161, 'Six chairs, one big pot of something. Who''s coming round, and what''s in the pot?', 'home', '0001-01-01'),
	('feb45df3-d433-47ad-b067-8b127e823e8d', 162, 'Which call with me did you least want to end?', 'memories', '0001-01-01'),
	('43a5298b-0cdc-42ac-8bc6-3fcbdb9ca1b3', 163, 'What''s the most satisfying thing you''ve made with your own hands?', 'about_you', '0001-01-01'),
	('b891cf48-6e51-4ad7-96d2-83cf23be1d7c', 164, 'On a bus or a train, which seat is the right seat, and why?', 'everyday', '0001-01-01'),
	('e708b64b-632f-494f-ac75-c4ddaac473eb', 165, 'Which expression of mine would you recognise from across a stadium?', 'appreciation', '0001-01-01'),
	('77a5b5ae-b211-4ebe-b380-289a68054ab0', 166, 'In a video game, what would my special move be?', 'playful', '0001-01-01'),
	('372866d0-847b-4130-ba21-e412c3dc1e7a', 167, 'What should a home smell of when you walk in?', 'home', '0001-01-01'),
	('a425238b-ee20-4f99-9cfb-c3377ee3d3c0', 168, 'A year from today we''re celebrating something small. What is it?', 'future', '0001-01-01'),
	('b9193540-316d-48aa-a397-7a72f00dd472', 169, 'Which provisions are essential for a long journey with you?', 'adventures', '0001-01-01'),
	('eae96f59-fcf9-4c84-873b-0124e1977b33', 170, 'What''s the quietest happy moment you can remember us having?', 'memories', '0001-01-01'),
	('8c7576bb-322b-4cff-b8f3-c8e476af5142', 171, 'Who would you most like to turn up and surprise, however far away they live?', 'adventures', '0001-01-01'),
	('74bad532-fe05-4671-a275-4a3c2ec7e8c9', 172, 'What do you change into when you''re definitely not going out again?', 'home', '0001-01-01'),
	('f6e7e80f-812f-43c4-ab45-2e5ccf4c98a7', 173, 'Dropped into the year 1300, how would the two of us earn our supper?', 'playful', '0001-01-01'),
	('d0b615e9-965a-4234-a2b1-5e509ad541d5', 174, 'Which tune has been stuck in your head, and who put it there?', 'everyday', '0001-01-01'),
	('72908db7-8c8a-43d9-b0a7-b6ca05cdd58d', 175, 'What have you seen me do for someone else that stayed with you?', 'appreciation', '0001-01-01'),
	('3713afb7-7065-4bbe-85f5-4cffdad2e5b0', 176, 'A one-line message arrives from us, twenty years ahead. What do you hope it says?', 'future', '0001-01-01'),
	('83a8d7a6-fd23-4dae-ab79-e6fcbe61fa4f', 177, 'How do you get into cold water, and what does that say about you?', 'about_you', '0001-01-01'),
	('10849089-aada-4b61-8d41-506b15b4a97d', 178, 'With one coin and a whole sweet counter, what did little you choose?', 'memories', '0001-01-01'),
	('4e388237-7f2b-4369-b206-4b9e926082fe', 179, 'What tiny victory from the past few days deserves a round of applause?', 'everyday', '0001-01-01'),
	('378ce934-22ab-4cd4-9239-b3fde2ec2666', 180, 'Which of my opinions would you most enjoy hearing me defend in court?', 'playful', '0001-01-01'),
	('b8f38bbe-ec95-42ed-87e2-0398dd7f712e', 181, 'Where''s the best place to eat at home that isn''t a table?', 'home', '0001-01-01'),
	('ddebeaab-c11f-48c2-9fbf-6bbcf24d4ee1', 182, 'What do you inspect first in a room you''re staying in?', 'adventures', '0001-01-01'),
	('a4f37961-e436-4cbb-9ea4-a7f683e1d19f', 183, 'Which of our ''we should do that sometime'' ideas should get a day in the diary?', 'future', '0001-01-01'),
	('0ef26a2f-13b6-483c-a8e8-baa8ab074ad5', 184, 'How did you first save me in your phone, and what has it been since?', 'memories', '0001-01-01'),
	('74921dc1-3d37-4a46-b46c-cae18989416d', 185, 'What''s the most mysterious note you''ve left for yourself?', 'everyday', '0001-01-01'),
	('dbc41dcf-2edd-487f-ab58-c9274e2d9253', 186, 'Which book would you hand me if you wanted me to know you better?', 'about_you', '0001-01-01'),
	('87f98b1b-9a80-464e-8620-7a030b27c0e9', 187, 'When did you last think, ''That''s my person'', and feel a bit smug?', 'appreciation', '0001-01-01'),
	('d1f905ee-7d63-4e37-b99c-d17270f61155', 188, 'You may have one superpower, but it has to be only slightly useful. What is it?', 'playful', '0001-01-01'),
	('c3ab4bc8-2d2d-4650-85f0-34faa5b2f1c7', 189, 'What do you like about the way we say goodnight?', 'appreciation', '0001-01-01'),
	('4e069eb1-e5ff-4f92-826e-7146f6faa45b', 190, 'Which custom from somewhere else would you like to bring home?', 'adventures', '0001-01-01'),
	('d06e7beb-3aaf-4cbc-8646-0b9902ad4a78', 191, 'What goes on our coat of arms?', 'playful', '0001-01-01'),
	('b8dc9069-48f1-4432-afb3-99354121ba7d', 192, 'When we share a kitchen, which role do you naturally take?', 'home', '0001-01-01'),
	('2ce33205-2262-43ae-a7fc-ba0d9504ca1f', 193, 'A path leads off into the woods. What do you hope is at the end of it?', 'adventures', '0001-01-01'),
	('606cec31-65c1-4176-b065-58d747bebb03', 194, 'Which long wait did we turn into a good time?', 'memories', '0001-01-01'),
	('6b852076-0f17-4968-9700-f6f01a85764a', 195, 'What age do you feel on the inside, and what gives it away?', 'about_you', '0001-01-01'),
	('85fc80db-042b-4211-bcff-14088083744e', 196, 'Which minor incident of ours deserves to be a full-length opera?', 'playful', '0001-01-01'),
	('a592524d-a251-47c7-85cf-f003138c059d', 197, 'Who would be surprised to learn how much they shaped you?', 'about_you', '0001-01-01'),
	('b0eb7747-479b-443b-b06d-638bff92309f', 198, 'What do you enjoy doing alone that most people do in company?', 'everyday', '0001-01-01'),
	('0694cb57-306e-469c-a601-554ff48c5e58', 199, 'Which thing from a home you once knew would you love to have now?', 'home', '0001-01-01'),
	('e18c81d4-b631-447c-9f36-3367559e63ad', 200, 'Next time we see each other, what''s one thing you''d like us to do?', 'future', '0001-01-01'),
	('61bd89f1-8d8e-4447-83b8-24ca30a74604', 201, 'Where does your mind wander just before you fall asleep?', 'everyday', '0001-01-01'),
	('f13fd26b-172e-4b1a-95ab-c77c8dd3fae8', 202, 'What do I care about that makes you like me even more?', 'appreciation', '0001-01-01'),
	('7b2a2ccd-90a4-4f62-b647-cfbb0208a57f', 203, 'How did I first make you laugh?', 'memories', '0001-01-01'),
	('10034ba1-593f-4389-8179-fda6b61a4742', 204, 'Which half-finished thing of yours deserves a fanfare on the day it''s done?', 'future', '0001-01-01'),
	('aa512108-9833-4220-b577-f281e7bb74f7', 205, 'Which of my stories would you gladly sit through again?', 'appreciation', '0001-01-01'),
	('172a1e65-6517-4068-acb4-7059b0896687', 206, 'We''ve won two seats on a trip round the Moon. What do you smuggle aboard?', 'adventures', '0001-01-01'),
	('ece33981-c60b-43ab-bd80-8c94c4cdf34b', 207, 'What''s the most outrageous fib you think you could get me to believe?', 'playful', '0001-01-01'),
	('cbdd793a-675f-4a79-9b63-868d816a9910', 208, 'Which perfectly harmless thing used to terrify you?', 'memories', '0001-01-01'),
	('0fed3b75-53a1-4a37-9844-e8e717fd305b', 209, 'What makes a present feel exactly right to you?', 'about_you', '0001-01-01'),
	('ecd15d63-12ae-4fd6-8afd-3062f14cf83c', 210, 'In which contest could you beat me with absolutely no practice?', 'playful', '0001-01-01'),
	('5baeb608-2782-4b40-85d0-1c3242b92bc4', 211, 'What do you put on when you want the day to go well?', 'everyday', '0001-01-01'),
	('5a719e7a-ec78-4fda-be30-5d575fdfc61e', 212, 'Which of our friendly arguments will still be running decades from now?', 'future', '0001-01-01'),
	('ea0612e5-66ca-47d0-b9cc-d30fbf15893e', 213, 'Whose home do you always leave feeling better than when you arrived?', 'home', '0001-01-01'),
	('ec856b80-5ca9-4c04-a843-dc6e9a597e53', 214, 'What sort of place would you like us to become regulars at?', 'future', '0001-01-01'),
	('b4b8c9e0-2d4c-4b90-9032-71ecd86a1df3', 215, 'Which creature would you most like us to see in the wild?', 'adventures', '0001-01-01'),
	('41274930-c8f8-4f2b-8ad4-4a6105c950b6', 216, 'What did you play on repeat at fifteen?', 'memories', '0001-01-01'),
	('11941213-07f6-4474-a648-e8b0a351af59', 217, 'If I followed you around for a whole ordinary day, what would surprise me?', 'everyday', '0001-01-01'),
	('36ea3d71-ee27-4d6b-bd36-c9c475ac9c02', 218, 'Which three words would you pick for me that nobody else would?', 'appreciation', '0001-01-01'),
	('77b8fb97-aa33-477b-8641-fa1019901c33', 219, 'What have you had explained several times and still consider to be magic?', 'about_you', '0001-01-01'),
	('da9ffbf3-59d0-44b6-afbb-8fdb974a9e60', 220, 'Where would be the best place for me to hide a note for you?', 'home', '0001-01-01'),
	('472feb66-d4f8-4fcc-bae6-8527306c8a36', 221, 'Which game have you given the most hours of your life to?', 'about_you', '0001-01-01'),
	('0cf38d05-1ccb-4338-bae2-5ffbdb85e8d2', 222, 'Which bit of slang will we still be using long after everyone else has stopped?', 'future', '0001-01-01'),
	('b2b30314-4ad4-40eb-a64d-13bb9d4a924e', 223, 'How do you know that your evening has properly begun?', 'everyday', '0001-01-01'),
	('3ab715c1-4cba-4968-a7fb-e05778a686a6', 224, 'A parrot has spent a month listening to us chat. What has it learned to say?', 'playful', '0001-01-01'),
	('1296eab3-9e0e-4319-89d9-adcfe5b8d27b', 225, 'Before we met, where might we have walked right past each other?', 'memories', '0001-01-01'),
	('8add5a07-f104-40fa-8886-749ae12bf756', 226, 'Which place deserves a second chance from you?', 'adventures', '0001-01-01'),
	('fbb45132-a941-472d-bc93-abff4458eca5', 227, 'What are we good at as a pair that we never give ourselves credit for?', 'appreciation', '0001-01-01'),
	('5a12c38b-887c-4af8-94f0-dfa9efc46217', 228, 'How do you like to spend the last half hour before a train, boat or plane leaves?', 'adventures', '0001-01-01'),
	('cc8699d3-6bcc-482f-ac8d-e61cde5fe6e0', 229, 'Which household noise do you find comforting?', 'home', '0001-01-01'),
	('44faf608-2ae6-4e22-83fc-52536c5d0d13', 230, 'What''s the latest bit of wildlife you stopped for?', 'everyday', '0001-01-01'),
	('f4b7671a-4e99-4278-a870-e2a8f6d5fe94', 231, 'When did we pull something off that had no right to work?', 'memories', '0001-01-01'),
	('fb34d367-c0cd-4c0c-8e9b-824011625171', 232, 'Which biscuit has the same personality as you?', 'playful', '0001-01-01'),
	('6791d96d-58a2-4015-b90c-02a837d2a27d', 233, 'What good thing about me took you a while to discover?', 'appreciation', '0001-01-01'),
	('5f7ef12d-d6bc-4a6f-862e-3bee8adf9583', 234, 'Who did you sit next to at school, and what did you get up to?', 'memories', '0001-01-01'),
	('d312c1fb-15e9-4097-b9f9-158c57769bdf', 235, 'What would we go as to a fancy-dress party that starts in twenty minutes?', 'playful', '0001-01-01'),
	('36ced602-69f1-44af-b18d-8a6b821a0599', 236, 'Which performer, from any era, would you cross an ocean with me to see?', 'adventures', '0001-01-01'),
	('ddb8e8d2-1bf8-4484-91af-f6bca7c7bff5', 237, 'Visitors are ten minutes away. What gets hidden, and where?', 'home', '0001-01-01'),
	('cb4ba9a6-98b9-42ba-8a3a-bfafe8669280', 238, 'What''s a rule you live by that nobody ever taught you?', 'about_you', '0001-01-01'),
	('b9f90dfc-797c-4d64-a81a-2b9937d2471a', 239, 'Years from now, one of us says, ''Remember the time we...'' How do you hope that sentence ends?', 'future', '0001-01-01'),
	('7f6110fa-44c8-4f99-9359-f3f938f0fae4', 240, 'What''s the last thing you ate that was so good you stopped talking?', 'everyday', '0001-01-01'),
	('cc6aba32-3870-4b1d-a8a9-2d0c08a5ec91', 241, 'There''s a new public holiday in your honour. How must everyone spend it?', 'playful', '0001-01-01'),
	('d1561b4c-07a5-49b1-b8ca-3b687e5c0c67', 242, 'Which of our little routines would you defend against all comers?', 'appreciation', '0001-01-01'),
	('f6293753-cb87-4767-bb31-c72601fd2354', 243, 'What do you have endless patience for?', 'about_you', '0001-01-01'),
	('eccca84d-70a4-4444-801b-76ea82f2e085', 244, 'We''re snowed in for three days with plenty of food. What''s happening by day three?', 'home', '0001-01-01'),
	('cf380007-fdc5-46dd-85bf-0edde36749b2', 245, 'What are you like on the night before a big trip?', 'adventures', '0001-01-01'),
	('102e83dd-2f60-4b78-9a3a-9426a895379e', 246, 'If you could learn the truth about one mystery, which would you choose?', 'about_you', '0001-01-01'),
	('7fa3c479-e54e-4278-b6ab-57e8a0582c8a', 247, 'Which smell will always mean the beginning of us?', 'memories', '0001-01-01'),
	('5ee0682e-46da-46e2-b350-a283045a3da7', 248, 'What would you like to pass on to someone younger one day?', 'future', '0001-01-01'),
	('65d41050-6e21-4576-9d53-daa995073269', 249, 'In what setting do I seem most in my element?', 'appreciation', '0001-01-01'),
	('07153f81-8b2a-4dd5-b828-1b33e8d04298', 250, 'If we tried living somewhere else for just one year, where would you vote for?', 'future', '0001-01-01'),
	('56f073a1-a812-4c74-ab61-fa3ad3c22837', 251, 'Which appliance do you have the most complicated feelings about?', 'home', '0001-01-01'),
	('138df893-5036-4e15-8e06-cbd600d05f9e', 252, 'What''s my full royal title, including the lands I rule?', 'playful', '0001-01-01'),
	('13edc901-3b78-41fc-b737-ffb1bb9669da', 253, 'How do you entertain yourself in a long queue?', 'everyday', '0001-01-01'),
	('2f08ac2e-b044-4a60-a955-1682a16e32fe', 254, 'Which animal have we met that you still think about?', 'memories', '0001-01-01'),
	('9b851a9b-d72e-46d1-a201-522b3241a3da', 255, 'What minor saga have you been following far too closely?', 'everyday', '0001-01-01'),
	('9363a343-2326-4ec3-9612-36c1f50465d6', 256, 'Any artwork in the world is yours to hang above the sofa. Which do you pick?', 'home', '0001-01-01'),
	('a7b491d8-94a5-4fe6-b92d-c08d37426553', 257, 'Which outing of ours would you like to repeat in a completely different season?', 'adventures', '0001-01-01'),
	('3a953727-495b-425f-9b85-fbffc0efd012', 258, 'You can write four words on the Moon. What does everyone have to read?', 'playful', '0001-01-01'),
	('d133a586-aeff-4c64-acfc-fe4770b9de01', 259, 'What have we done once that you hope we''ll do a hundred more times?', 'future', '0001-01-01'),
	('c2575eb4-440b-4afe-9b16-475a90fcb0ca', 260, 'Which shape of pasta or noodle would make the best leader, and why?', 'playful', '0001-01-01'),
	('ad8a0fe9-6616-472d-8475-456f1f0dd2b6', 261, 'We have the price of two coffees and a whole day. What''s the plan?', 'adventures', '0001-01-01'),
	('00d52497-9209-47ff-91f2-7bab37cd19e5', 262, 'What''s the least impressive prize you''ve ever been proud to win?', 'memories', '0001-01-01'),
	('4581f3eb-4a7b-40f8-8ee9-dabe599314fd', 263, 'Which expression from where you grew up should everybody be using?', 'about_you', '0001-01-01'),
	('588a28dd-8e77-47ba-a684-1031fb73cb68', 264, 'When we''re apart for a while, what unexpected thing do you miss?', 'appreciation', '0001-01-01'),
	('08232773-6900-4f59-a3c4-7ce3087f8b98', 265, 'What''s already in the calendar that you''re quietly counting down to?', 'future', '0001-01-01'),
	('33fdc457-1c3a-4229-96c5-651724ac83c4', 266, 'Who are you glad to know because of me?', 'appreciation', '0001-01-01'),
	('686da5e5-a4c6-48df-baee-04429a92077c', 267, 'Which fact about the universe still makes your head spin?', 'about_you', '0001-01-01'),
	('7171b806-8e56-45b1-8407-0aa395936a85', 268, 'What separates a sad lunch from a glorious one?', 'everyday', '0001-01-01'),
	('64697b67-39c4-4cea-95a8-bc645cedc02e', 269, 'If my face had subtitles, which line would come up most?', 'playful', '0001-01-01'),
	('bb493760-b508-4b2b-96ed-b3a242c19c6e', 270, 'What about us today would most astonish the two people we were when we met?', 'memories', '0001-01-01'),
	('e6d2e4c4-67da-4087-bdc8-e7480fd18dcb', 271, 'Which shamelessly touristy thing do you really want to do?', 'adventures', '0001-01-01'),
	('76d3b1a8-ca1e-44fc-817b-9bf4c93b5b8f', 272, 'When has music made the two of us behave a bit ridiculously?', 'memories', '0001-01-01'),
	('00f01e29-5d22-464e-8e74-aaa38f0aaa9e', 273, 'What''s your last little round of things to do before the lights go out?', 'home', '0001-01-01'),
	('b5340d92-3d33-4d30-9c3b-ceb613fbd8f7', 274, 'Which two things about you seem as though they shouldn''t both be true?', 'about_you', '0001-01-01'),
	('036a356d-f2cd-4f63-ae8b-1005ed2ea169', 275, 'Someone has left us a small, leaky boat. What do we name it?', 'playful', '0001-01-01'),
	('cec64162-2bbe-4d3d-afc6-ca5d534b30e3', 276, 'What''s the best thing about this exact time of year where you are?', 'everyday', '0001-01-01'),
	('95107631-22a1-4e66-8f75-d17f800acc26', 277, 'We''re dressed far too well and have nowhere to be. Where do we go?', 'adventures', '0001-01-01'),
	('4d898b66-c8b7-484f-a332-a0061117f9b8', 278, 'What could we start collecting now, one a year?', 'future', '0001-01-01'),
	('ddc7a752-e440-4117-9928-62b117d18616', 279, 'Which thank-you have you thought but not yet said out loud?', 'appreciation', '0001-01-01'),
	('e2401d0b-ba4a-4891-8244-78e7c0ecae9d', 280, 'What have you kept from our early days that anyone else would throw away?', 'memories', '0001-01-01'),
	('416e4ff8-966e-4d2f-8bd1-ee3a74ee8853', 281, 'One wall, any colour, no second opinions. What do you paint it?', 'home', '0001-01-01'),
	('689f8c87-2d88-41d6-ba98-70c7382be980', 282, 'What''s the loveliest thing you''ve seen in an unlovely place lately?', 'everyday', '0001-01-01'),
	('52116df3-6b97-48b5-bdca-ea0d3b4d3e0d', 283, 'If we set off on foot for a week, what would you want at the finish?', 'adventures', '0001-01-01'),
	('dcb24f8e-7c25-4864-876f-c15fd029965f', 284, 'Which theme tune from your childhood could you still perform in full?', 'memories', '0001-01-01'),
	('f70d79bb-efb7-429c-a85c-2e1713a0c4fb', 285, 'What makes me good company on a long journey?', 'appreciation', '0001-01-01'),
	('0de2bd2d-8033-4a8a-b414-95405ac281fd', 286, 'If we built one piece of furniture ourselves, what should we risk?', 'home', '0001-01-01'),
	('2bf6e723-ea2a-4db8-b14f-1bce319c8357', 287, 'What''s the nearest you''ve come to being famous?', 'about_you', '0001-01-01'),
	('d9533b31-8649-41f0-8954-9db1005c9e65', 288, 'Which product could I advertise with total sincerity?', 'playful', '0001-01-01'),
	('783b6269-80da-4c14-9f02-07c43f4a1323', 289, 'At a funfair, where do you pull me first?', 'adventures', '0001-01-01'),
	('5fa469ac-a040-4ef9-baec-7fb8351db914', 290, 'What kind of surprise would you welcome at any point in the next year?', 'future', '0001-01-01'),
	('ed0ebf60-62c0-4a92-a485-a54a359718de', 291, 'When you''re running late, what is usually to blame?', 'everyday', '0001-01-01'),
	('c35394cd-c39e-4015-bea0-04fe24aa4731', 292, 'Which message from me have you read more than once?', 'appreciation', '0001-01-01'),
	('e668e5b5-3b0d-47b6-bc50-b6ab06d3a2ed', 293, 'What''s the story behind the latest photo on your phone?', 'everyday', '0001-01-01'),
	('2d978f2e-f3a7-47d9-8570-2f1aa06178b9', 294, 'In the life where you took the other path, what are you doing today?', 'about_you', '0001-01-01'),
	('6e414ea5-6d69-4419-b18f-ce72716f6790', 295, 'Which occasion is worth decorating for, and how far would you go?', 'home', '0001-01-01'),
	('e15413c5-e9ec-44b7-9471-02b3897d8c32', 296, 'What three things would you leave under a box to trap me?', 'playful', '0001-01-01'),
	('a734fe34-35ca-40ce-9b75-6689c78aeb28', 297, 'When did someone go out of their way for the two of us?', 'memories', '0001-01-01'),
	('5d2ff3a5-f588-44cd-9e2b-6f605ba7bdf1', 298, 'Which made-up world would you move to for a month?', 'about_you', '0001-01-01'),
	('ac1d7226-1b52-477c-8d97-6c578436ed28', 299, 'In a country-house mystery, which character would I turn out to be?', 'playful', '0001-01-01'),
	('300e2117-9eb6-4c4a-aef3-eb882dfd7548', 300, 'What''s the boldest thing you''ve ever eaten, and how did it go?', 'adventures', '0001-01-01'),
	('2494e0a3-079a-47fa-886d-14f124721453', 301, 'Which game should we still be playing, and bending the rules of, when we''re ancient?', 'future', '0001-01-01'),
	('22112cba-6551-4e78-a7fc-e4d4486ee114', 302, 'Where did you go the first time you travelled on your own?', 'memories', '0001-01-01'),
	('0c5eedfa-677e-4875-8817-190acd9466b7', 303, 'What am I charmingly bad at?', 'appreciation', '0001-01-01'),
	('a44f5706-c911-4d9e-845b-9634d257657b', 304, 'Which small purchase has earned its price a hundred times over?', 'everyday', '0001-01-01'),
	('5651fe81-fb49-44c7-a28b-02eee3ed714c', 305, 'It''s a night in and nobody''s cooking. What arrives at the door?', 'home', '0001-01-01'),
	('eae8d48d-2aec-46c0-baf2-28af90a94a0c', 306, 'What did you get completely wrong about me at the start?', 'memories', '0001-01-01'),
	('443e4ca6-fc1e-4d27-8dcc-cc0da9328cb9', 307, 'Which subject do you love hearing me get carried away about?', 'appreciation', '0001-01-01'),
	('5828febe-0904-4be4-9c90-4beaa1ed18e5', 308, 'What should we enter one day, with no hope of winning?', 'future', '0001-01-01'),
	('103fb25b-48b5-4f21-88da-3e98c94ab49a', 309, 'Where was your best hiding place or den when you were small?', 'home', '0001-01-01'),
	('9c02f6d1-0904-4985-91a9-7f53037faf2f', 310, 'Which place that no longer exists would you like one more hour in?', 'about_you', '0001-01-01'),
	('75869e41-5895-4f7c-9e0d-ce51b695b821', 311, 'What should our secret signal be for ''let''s leave this party''?', 'playful', '0001-01-01'),
	('4d4fd048-f031-4f07-a896-9df037abb34d', 312, 'Cold pillow, warm towel, new socks: which small comfort beats them all?', 'everyday', '0001-01-01'),
	('681f0c02-4007-4d27-9ccd-963009f67c5c', 313, 'When did I ask you exactly the right question?', 'appreciation', '0001-01-01'),
	('5ed0b29a-eeab-4d90-804a-341f7b96ba42', 314, 'What do you do on holiday that you''d never do at home?', 'adventures', '0001-01-01'),
	('99a05cb9-3c06-43fc-bd91-f92bbbbf0dfc', 315, 'Which meal of ours can you still practically taste?', 'memories', '0001-01-01'),
	('c79b56e1-acb3-406f-a964-78dc1dc82086', 316, 'On a trip, what are you in charge of, and what should you never be in charge of?', 'adventures', '0001-01-01'),
	('5f84f0eb-8210-4455-a75c-c913986c1f4a', 317, 'You''re given a year with nothing you have to do. What does month two look like?', 'future', '0001-01-01'),
	('766d9e7f-7b65-40f9-a5d3-31305300eff1', 318, 'What''s one small thing about you that I probably still don''t know?', 'about_you', '0001-01-01'),
	('965d9e45-02d0-491a-b2f6-1b8ca44a3162', 319, 'Which animal do you suspect is somewhere in our future?', 'future', '0001-01-01'),
	('007fbad2-5043-4714-b0a3-169002d2983d', 320, 'It can rain anything you like for one minute. What''s falling?', 'playful', '0001-01-01'),
	('77b56c4c-1def-45b7-ac30-961638f61bad', 321, 'What do I get away with that nobody else could?', 'appreciation', '0001-01-01'),
	('79c79120-9f8f-45a6-90d4-b62d968fd619', 322, 'Which of our plans went wrong and turned out better for it?', 'memories', '0001-01-01'),
	('bc4c8f8e-e9b1-4177-8bfa-8d6c0add5c6e', 323, 'How do you make someone feel welcome in the first five minutes?', 'home', '0001-01-01'),
	('b1ecbb2d-1dec-48d8-bf8e-ed4bb09a0d8e', 324, 'What''s your most convincing conspiracy theory about me?', 'playful', '0001-01-01'),
	('0d645af8-57d6-4804-96e6-f57cb09fd844', 325, 'Which film would you like to forget, just to see it fresh?', 'about_you', '0001-01-01'),
	('63c4d511-2e75-4c06-99f5-c6dba8660984', 326, 'What''s the oddest thing in your bag or pockets right now?', 'everyday', '0001-01-01'),
	('c221177d-adab-4b7d-be3f-9004602ddaf0', 327, 'We get three free days in a row, some time soon. How do you want to feel at the end?', 'future', '0001-01-01'),
	('baac7e99-bfa3-4772-b0fb-018fcd183f96', 328, 'What''s pinned, propped or stuck up where you live, and why has it stayed?', 'home', '0001-01-01'),
	('89c3a51c-78e2-40bd-a2af-28fe9b93930e', 329, 'What do the local pigeons say about us?', 'playful', '0001-01-01'),
	('5265665b-49cf-4d9d-b498-d14e0f05430b', 330, 'As president of my fan club, what''s first on your agenda?', 'appreciation', '0001-01-01'),
	('882f1a80-1821-46f6-a8eb-775913e4c048', 331, 'Where are you, usually, when your best ideas turn up?', 'everyday', '0001-01-01'),
	('b40d91da-fa92-42c5-84a8-7da62f36c6dd', 332, 'What''s the best decision you ever made in under a minute?', 'about_you', '0001-01-01'),
	('c2e24b98-0a76-4e93-beee-9cf3770c1f2d', 333, 'Which snack is tied for ever to one particular day of ours?', 'memories', '0001-01-01'),
	('2a5c16a1-b275-4674-8227-07a385b44047', 334, 'Our time machine has enough fuel for one evening out. When and where?', 'adventures', '0001-01-01'),
	('eb38cbcc-ae3f-4d22-bb3c-01b679a31f68', 335, 'What present would you love to be able to give someone one day?', 'future', '0001-01-01'),
	('13812d8b-a264-4126-85fb-6405b6ede2be', 336, 'Which picture deserves a frame and still hasn''t got one?', 'home', '0001-01-01'),
	('16c3e5f3-ed39-4395-905b-6a4ced6d07c7', 337, 'A submarine is ours for the day. What are you hoping to see through the porthole?', 'adventures', '0001-01-01'),
	('861bd20c-2f19-4084-86e2-76caaf514b6b', 338, 'What did you firmly believe as a child that turned out to be nonsense?', 'memories', '0001-01-01'),
	('39c80c2d-64ae-4744-a99e-b2d25e1ed317', 339, 'We''ve founded a country the size of a picnic rug. What''s the first law?', 'playful', '0001-01-01'),
	('eaf9c94c-f35d-41f6-8dee-2ce950bdae82', 340, 'What stroke of very minor luck have you had recently?', 'everyday', '0001-01-01'),
	('f8d0cf85-25cb-45e2-a822-dddbc5e845e6', 341, 'Which word do you love simply for how it feels to say?', 'about_you', '0001-01-01'),
	('190d4819-f6e8-47f6-9568-903b378022ce', 342, 'What music should play whenever I walk into a room?', 'playful', '0001-01-01'),
	('e2f7142d-458e-4c8f-aab8-2183a26f37b0', 343, 'Who''s the most interesting person you''ve met on the way to somewhere else?', 'adventures', '0001-01-01'),
	('501322f6-fa00-4c55-9442-560a8d387fab', 344, 'Which conversation of ours do you still find yourself going back to?', 'memories', '0001-01-01'),
	('73898b35-1448-4f2e-9299-308b9b80b1ac', 345, 'How do you arrange your books, or what''s your excuse?', 'home', '0001-01-01'),
	('62dae080-2c17-487a-b8e2-281cbf627fe5', 346, 'What do you like about the first few seconds of seeing me?', 'appreciation', '0001-01-01'),
	('d8352ffe-3940-4dc7-99d7-d1f2460f56e4', 347, 'Which of today''s little nuisances will we laugh about first?', 'future', '0001-01-01'),
	('c0e0c0d3-0c0b-47fb-954b-fc1ce168d7e1', 348, 'What would a houseplant say about you in its resignation letter?', 'playful', '0001-01-01'),
	('058b4a38-83e3-4abc-9292-1345f6e93118', 349, 'Of all the things I call you, which do you like best?', 'appreciation', '0001-01-01'),
	('05e7fe25-272a-4be2-952d-84c6681b132c', 350, 'At what time of day are you at your sharpest, and what do you waste it on?', 'everyday', '0001-01-01'),
	('432647ed-d341-4e55-8287-8e50e63c8883', 351, 'What did you do right after the first time we said goodbye?', 'memories', '0001-01-01'),
	('ea671ec0-cc11-4eb3-a605-497fe1ad816d', 352, 'Which kind of landscape makes you feel most like yourself?', 'about_you', '0001-01-01'),
	('acb0627f-ca6e-406a-9886-f334da30c052', 353, 'What would you try only if I went first?', 'adventures', '0001-01-01'),
	('a901b51f-d37c-4bf8-a2e6-36281d1f574b', 354, 'When have you most enjoyed being part of a crowd?', 'about_you', '0001-01-01'),
	('b06bad99-3b95-471c-a688-517612763724', 355, 'Which trivial decision takes you far longer than it should?', 'everyday', '0001-01-01'),
	('225f443d-2db5-402c-a0d8-cbed12e5b181', 356, 'What do I do when you have good news that makes it even better?', 'appreciation', '0001-01-01'),
	('5831c1e8-6721-4787-9516-9729dac71844', 357, 'We''re sealing a box for twenty years. What do you slip in?', 'future', '0001-01-01'),
	('8f20dec2-4dce-4746-bda3-ca674a1ec2aa', 358, 'Which river, coast or old road would you like to follow from end to end?', 'adventures', '0001-01-01'),
	('c6e22a91-e6ec-48a0-b5c1-1398b77e1e21', 359, 'What''s your method for getting warm when you''re chilled right through?', 'home', '0001-01-01'),
	('4186a5d0-d1a8-4724-a5d3-00ee1f444f80', 360, 'When did we have an entire conversation in a single glance?', 'memories', '0001-01-01'),
	('212ef525-5aaa-473a-8852-0abb09b7cc7c', 361, 'What would a detective work out about you from one look round your room?', 'home', '0001-01-01'),
	('b2fb0795-484d-4871-b9e0-1c089fc780fb', 362, 'Which tab have you kept open for weeks, and what are you hoping will happen?', 'everyday', '0001-01-01'),
	('8dce1721-d587-479f-94aa-e7131b6f3c48', 363, 'The zombies are here, but they''re very slow. What''s our plan?', 'playful', '0001-01-01'),
	('1c93d585-7931-4a55-8993-6a1f26f2d05f', 364, 'What have I taught you without ever meaning to?', 'appreciation', '0001-01-01'),
	('23ed948b-65d4-43e6-a5be-acf5a0b8a8c3', 365, 'Which adventure are you perfectly happy to leave to other people?', 'adventures', '0001-01-01'),
	('942e49cd-5861-40c7-8774-a943da885999', 366, 'What''s the worst rhyming couplet you can write about me in one minute?', 'playful', '0001-01-01'),
	('d1dae8a8-e01a-4d4e-bc13-39ba84db37de', 367, 'When we''re interviewed about our long life together, what will you claim was the secret?', 'future', '0001-01-01'),
	('3b031ee5-1acf-46ff-8118-4e6688535e7a', 368, 'Which moment from the past month do you think will stick?', 'memories', '0001-01-01'),
	('a501ac05-1cd9-4bca-b5c4-bd7ef3b40d80', 369, 'What makes you decide, within minutes, that you like someone?', 'about_you', '0001-01-01'),
	('924123b2-361e-4f5c-829c-6e5b725dd10f', 370, 'Which birthday from before you knew me do you wish I''d been at?', 'memories', '0001-01-01'),
	('4b37e79f-1f45-4a71-889a-931f4f3eab29', 371, 'You must wear one hat for the rest of your days. What does it look like?', 'playful', '0001-01-01'),
	('fec6e36d-9d44-4cec-8b52-471094fbafe3', 372, 'What piece of good news would you most like to ring me with?', 'future', '0001-01-01'),
	('d526ddec-0413-4006-8bb0-0019ae764565', 373, 'Which of my belongings have you got your eye on?', 'home', '0001-01-01'),
	('a612b0bc-9712-45b5-b429-bc6348c4dc58', 374, 'What sneaks into your shopping basket without ever being on the list?', 'everyday', '0001-01-01'),
	('53581199-c89a-46a7-8cc9-6bfc65262d5f', 375, 'In any group, which role do you somehow always end up with?', 'about_you', '0001-01-01'),
	('3d6f9010-5e5b-4c68-a08f-f0407589b9c6', 376, 'Which idea of mine are you glad you went along with?', 'appreciation', '0001-01-01'),
	('374cf322-d356-4751-a93f-efbd322de4d7', 377, 'What brings out your competitive streak?', 'about_you', '0001-01-01'),
	('622f0867-c343-46ea-b443-1481a9ccf52e', 378, 'You''re burying treasure for me to find. What''s the first clue?', 'adventures', '0001-01-01'),
	('86a2d631-ca30-4cb5-86c0-bb5bd81cdba0', 379, 'Which photo should we retake every year?', 'future', '0001-01-01'),
	('eea82705-863c-4e1a-bc2d-acfc8f4fcd01', 380, 'What do you mutter to yourself most often?', 'everyday', '0001-01-01'),
	('dc500ebc-a46a-4996-bd82-c528dc1cd718', 381, 'A wildlife presenter is narrating my morning. What''s the opening line?', 'playful', '0001-01-01'),
	('e345f8ed-c990-4778-8699-ae0597b684d5', 382, 'Who is the most memorable neighbour you''ve ever had?', 'home', '0001-01-01'),
	('001528ff-d13a-4501-aa9d-ca397e7c9e29', 383, 'What''s your favourite thing to do while it pours outside?', 'everyday', '0001-01-01'),
	('342550bf-89b6-4e53-8273-9353871108f0', 384, 'Which ridiculous gadget would you invent just for me?', 'playful', '0001-01-01'),
	('01b96a39-e2b2-43f0-8df8-228ae7089149', 385, 'How did our longest-running joke get started, as you remember it?', 'memories', '0001-01-01'),
	('94b16769-59aa-43b9-9b90-5c091e49864a', 386, 'What would you love to go and see being made?', 'adventures', '0001-01-01'),
	('2a6edbc0-f38e-4716-8190-cad2b5010794', 387, 'Which side of me do you feel lucky that you get to see?', 'appreciation', '0001-01-01'),
	('8eb40209-fb34-46e2-a177-c599ab1c6f19', 388, 'Where do you feel at home that isn''t anyone''s home at all?', 'home', '0001-01-01'),
	('ab59f590-2494-48c2-9431-47c473f1ab65', 389, 'Whose way of going through life do you quietly admire?', 'about_you', '0001-01-01'),
	('cafa41bf-6506-4498-afea-288740995242', 390, 'Which dance should we have up our sleeves for when the moment comes?', 'future', '0001-01-01'),
	('e4cdfed5-2106-407f-bc5d-6785f0c29a4a', 391, 'What''s the best thing you''ve ever found by accident?', 'memories', '0001-01-01'),
	('aa8650f1-9ddf-4c63-9589-3eb389580a41', 392, 'How do I say ''I love you'' without using the words?', 'appreciation', '0001-01-01'),
	('1c33b0f9-7c17-49cc-b736-c81fb9103803', 393, 'Which haircut or fashion phase of yours do I most need to see evidence of?', 'memories', '0001-01-01'),
	('799aad0a-4ca5-4bff-b2c8-682febfd9c0b', 394, 'Desert, jungle or glacier: where would you be most use to an expedition?', 'adventures', '0001-01-01'),
	('db22af71-8e2d-4c15-a9e3-27653eea694c', 395, 'What kind of mess makes a place look happily lived in?', 'home', '0001-01-01'),
	('29232411-819c-42ca-8d55-bc40f96556ec', 396, 'Which enormous book or series should we tackle together?', 'future', '0001-01-01'),
	('8a96993e-3f24-47d2-970e-cbd76fd04bc0', 397, 'What will get you out of bed faster than any alarm?', 'everyday', '0001-01-01'),
	('9c25d84a-3c79-44e7-90bf-5dfdecf61a17', 398, 'You''ve won a lifetime supply of something very dull. What are you hoping for?', 'playful', '0001-01-01'),
	('33e4263e-0939-445a-b22a-6df642427adb', 399, 'What tastes better when I''m the one who makes it?', 'appreciation', '0001-01-01'),
	('1370c879-9cdc-47bd-a744-44584eac0c36', 400, 'Which festival or celebration, anywhere on Earth, should we get swept up in?', 'adventures', '0001-01-01'),
	('9d80ca7e-c57a-43aa-bd4c-6f53f77b0499', 401, 'What did you want to be when you were seven, and what was the appeal?', 'about_you', '0001-01-01'),
	('6e3f436f-f799-4e30-8f7c-c4a44ad94f12', 402, 'You can whisper one thing to yourself on the day we met. What is it?', 'memories', '0001-01-01'),
	('14e51aec-1ef9-4bdb-b64f-b18e7339e60b', 403, 'What do your hands get up to while you''re on a long call?', 'everyday', '0001-01-01'),
	('76408d8e-5ff9-4cc3-945b-6835f442a60b', 404, 'Which square goes in the middle of a bingo card about me?', 'playful', '0001-01-01'),
	('73cdaf77-1f1a-4c1a-bf83-cf422d19fabb', 405, 'Where and when does the light look best in your home?', 'home', '0001-01-01'),
	('242754ea-a42d-4d21-baad-1173a82a3456', 406, 'What would you love to be introduced as, some years from now?', 'future', '0001-01-01'),
	('1a86af2d-ea32-47de-a1a1-0ceafab9a10c', 407, 'You''re launching a candle that smells of my life. What are the top notes?', 'playful', '0001-01-01'),
	('b48622a4-5ee4-4946-b8d3-504d4c479543', 408, 'What do you think my friends count on me for?', 'appreciation', '0001-01-01'),
	('c93b0d9c-f1f0-417d-a72c-da4bf7633a04', 409, 'When robots do everything, what will you insist on still doing yourself?', 'future', '0001-01-01'),
	('910aaba7-72f5-4e5e-9ce0-fabeaa51465d', 410, 'Which of your possessions have you had the longest?', 'about_you', '0001-01-01'),
	('a4da0ed6-7210-4c33-94a5-d03a7d4e6970', 411, 'What''s the strangest place either of us has nodded off?', 'memories', '0001-01-01'),
	('bed091fb-abb5-4488-8874-5cde2d2b1c84', 412, 'If we toured the country in search of the best version of one thing, what would it be?', 'adventures', '0001-01-01'),
	('24cb8b9e-e53d-4b25-a822-5f99b947469b', 413, 'Which team, brand or lost cause are you loyal to beyond all reason?', 'about_you', '0001-01-01'),
	('234dc19f-2a76-4ade-b7df-6d62fbd53e0a', 414, 'We swap lives until midnight. What do you try first?', 'playful', '0001-01-01'),
	('bf996859-7ede-4b53-ae3c-a7538ff83a81', 415, 'What do I take seriously that you find rather sweet?', 'appreciation', '0001-01-01'),
	('fbc88ddf-9b26-401e-bd86-fdcb8280446e', 416, 'Which corner of your home is immaculate, whatever state the rest is in?', 'home', '0001-01-01'),
	('2bc089ed-e843-4cc2-90ce-a83f3b0e8c2c', 417, 'Which little game do you play in your head as you go about your day?', 'everyday', '0001-01-01'),
	('fa942763-bcaa-40cf-b75f-ec925e8b572d', 418, 'What''s the best sky we''ve ever been under?', 'memories', '0001-01-01'),
	('0df2a705-2179-4102-8930-d1446d2e3600', 419, 'Which of nature''s big shows would you most like to stand in front of?', 'adventures', '0001-01-01'),
	('a9b506ac-9e56-46eb-b421-c2c8c990bb9c', 420, 'We''ve started a band with no rehearsal. What''s it called, and what''s the hit?', 'playful', '0001-01-01'),
	('b76cab17-f709-44cf-8c42-75f15ebf4ef4', 421, 'What''s going on outside your nearest window?', 'everyday', '0001-01-01'),
	('2784a488-96dc-43b8-a1a9-f5e7859b2a7c', 422, 'Which story about us has improved the most in the telling?', 'memories', '0001-01-01'),
	('84df7ac4-fd49-4045-a012-4683026b870b', 423, 'What''s the ugliest thing you own and would never part with?', 'home', '0001-01-01'),
	('439284d2-039f-4317-b794-e105b77b9146', 424, 'However busy life gets, what should always stay in the diary?', 'future', '0001-01-01'),
	('3d23c932-bfe4-49ac-b39d-ee6364995249', 425, 'In a town where nobody knows us, who shall we pretend to be?', 'adventures', '0001-01-01'),
	('379abe05-368d-4aee-b0cf-ebc2ca85bf5d', 426, 'What do I get excited about like a five-year-old?', 'appreciation', '0001-01-01'),
	('aed0a94f-9e8b-4f26-9331-8cfdbececcdc', 427, 'Which leftovers are better than the meal they came from?', 'everyday', '0001-01-01'),
	('c7039e56-9079-4b76-99f7-d7d521c30a33', 428, 'What''s being built, grown or planned that you''d love to see completed?', 'future', '0001-01-01'),
	('fb427964-3958-449e-9d53-151f193d8622', 429, 'We''re stuck in a lift with one famous person. Who would make the time fly?', 'playful', '0001-01-01'),
	('a6fe03ad-c864-4b43-9fe5-e9c098c24cd8', 430, 'What did you give up that you haven''t missed for a second?', 'about_you', '0001-01-01'),
	('0b4a1aa3-0756-4090-90c7-08aa30175ade', 431, 'How do I turn nothing much into an occasion?', 'appreciation', '0001-01-01'),
	('3cdb26ea-8601-40a3-b824-c17eb2079a1a', 432, 'How long would we last in a tent, and what would finish us off?', 'adventures', '0001-01-01'),
	('b003a97a-ab00-41ab-ade3-25e6afda665d', 433, 'What do you thoroughly enjoy despite being no good at it?', 'about_you', '0001-01-01'),
	('e5ff66f5-36c6-42e0-8223-3d7594284dd1', 434, 'We have a slow morning under one roof and no plans. How does it unfold?', 'home', '0001-01-01'),
	('f73a6ac6-6ee0-4fa8-b4f5-9e763029384c', 435, 'Which journey would you like to make the slowest way possible?', 'adventures', '0001-01-01'),
	('88c5c676-6edf-4ff6-8bc1-fbc97a2c5fa8', 436, 'What''s the worst weather we''ve ever been out in together?', 'memories', '0001-01-01'),
	('e4adabea-3a9a-47af-8109-1132dbe707a8', 437, 'A genie on work experience can grant one very small wish. What do you ask for?', 'playful', '0001-01-01'),
	('a44932a9-8d4d-40e6-893c-6288249119b9', 438, 'What made you laugh recently while I wasn''t there to hear it?', 'everyday', '0001-01-01'),
	('ccc14a35-439a-48ab-9ca7-bcb6fa443dc5', 439, 'When you move somewhere new, what do you unpack first?', 'home', '0001-01-01'),
	('dc7e5845-2490-4607-9577-51cb6ce46f25', 440, 'Which small courtesy would you make the law?', 'everyday', '0001-01-01'),
	('aa6e24a3-a75a-4788-95ac-44d4a3297ae3', 441, 'What have you tried because I thought you could?', 'appreciation', '0001-01-01'),
	('6112dff4-0fb3-4d80-884a-1a2879b6885e', 442, 'We can''t leave until we''ve sung a duet. Which one gets us out?', 'playful', '0001-01-01'),
	('4eadd8dc-c1d7-40cd-ba47-429b71a97698', 443, 'If you could choose any sound for a doorbell, what would visitors set off?', 'home', '0001-01-01'),
	('66d2b2d6-9ad2-4048-b632-3b05539f7fff', 444, 'Which tool or utensil is a pure pleasure to use?', 'about_you', '0001-01-01'),
	('7189f2b0-acdd-48db-b0b0-a9c22f4c114d', 445, 'What''s the most questionable thing we''ve talked each other into buying?', 'memories', '0001-01-01'),
	('44d635bc-16a7-4c62-929e-f0e632c357ad', 446, 'We start a jar for loose change today. What''s written on the label?', 'future', '0001-01-01'),
	('591b978a-e2be-4aab-864c-cc2ccf8871ab', 447, 'Which unglamorous animal do you have a soft spot for?', 'about_you', '0001-01-01'),
	('746b7ae0-5139-4f5e-997e-ebf998e1e8e7', 448, 'What do you notice in the world now that you never did before me?', 'appreciation', '0001-01-01'),
	('d90b105f-d060-489b-9278-ad4fa79eede7', 449, 'Which little shop or street corner do you hope is still there in thirty years?', 'future', '0001-01-01'),
	('d215742a-cd38-4483-954a-eed811cef433', 450, 'Which ''just for ten minutes'' of ours lasted for hours?', 'memories', '0001-01-01'),
	('56e48de0-f57c-409b-9b53-147e895d2b22', 451, 'What''s your best tale of a journey going wrong?', 'adventures', '0001-01-01'),
	('38a5655f-0bf8-4aa9-a2ca-1dc2523ae5c8', 452, 'Our restaurant serves one dish and has one strange rule. What are they?', 'playful', '0001-01-01'),
	('c973ae79-69a4-4f6a-af98-f004b131b191', 453, 'Which part of your routine would you refuse to hurry for anybody?', 'everyday', '0001-01-01'),
	('2af06f96-2362-4a5b-bff7-934907e0b3b2', 454, 'We can house-sit for anyone we know for a week. Whose keys do you ask for?', 'home', '0001-01-01'),
	('69f60183-0654-4664-9521-44df0433ea0f', 455, 'What would you like the next chapter of your life to be called?', 'future', '0001-01-01'),
	('c8e54a30-abf0-4022-9730-374137cb2d03', 456, 'Which of my belongings has the most to complain about?', 'playful', '0001-01-01'),
	('1e71465b-b441-44c7-be08-c5277c801df8', 457, 'What happened the first time you were put on a stage?', 'memories', '0001-01-01'),
	('37b23287-f684-4044-a7d5-ce4dac24e364', 458, 'You''re handed a microphone and ten minutes to fill. What''s your subject?', 'about_you', '0001-01-01'),
	('982f373a-c56d-4b21-9447-a37828f7452d', 459, 'Which hand-painted roadside sign would make you insist that we stop?', 'adventures', '0001-01-01'),
	('f6f9bff1-ecc3-4779-a0c8-9da277816ed9', 460, 'Where did the long school holidays usually find you?', 'memories', '0001-01-01'),
	('b59ed982-4c24-49b1-9040-1caa36a4a963', 461, 'What would you like us to make that outlasts us?', 'future', '0001-01-01'),
	('16154b2f-184c-4e4f-8095-93f3799d2605', 462, 'Which one absurd luxury would you install in an otherwise ordinary home?', 'home', '0001-01-01'),
	('ef5b34d2-3659-4221-bfec-9970f0788b0d', 463, 'At a party full of strangers, where will I find you after an hour?', 'about_you', '0001-01-01'),
	('00b2c76a-a985-4224-ae57-1f80db6c24a9', 464, 'What do you mislay most often, and where does it turn up?', 'everyday', '0001-01-01'),
	('264afc7c-b415-4cbc-8e39-60422d70bc52', 465, 'In what do you trust my taste completely?', 'appreciation', '0001-01-01'),
	('f72ca056-50e8-4555-befa-9d6581d3d965', 466, 'What was the last thing you looked up, and what led you there?', 'everyday', '0001-01-01'),
	('bb794d6c-fb32-4ace-9f41-a4f5775826e9', 467, 'Which journey with me was as good as the place we were going?', 'memories', '0001-01-01'),
	('ee550db7-d4a4-49c6-9ded-8101ff2f8755', 468, 'We split up in a market with ten minutes to find each other a present. Where do you head?', 'adventures', '0001-01-01'),
	('804a2114-16d0-4360-aeff-f639d508e3e6', 469, 'What extremely mild curse would you put on your nemesis?', 'playful', '0001-01-01'),
	('04d32a9e-b4a2-4fe4-bbf7-93107ab95c1c', 470, 'Which hobby can you feel creeping up on you?', 'future', '0001-01-01'),
	('ab6f5a80-4c6b-4f28-862f-03a16e7b88f7', 471, 'When did I save the day in a very small way?', 'appreciation', '0001-01-01'),
	('c17d9a7f-b675-4af9-a708-f1b7f0263924', 472, 'We''re three hours late and the truth is too dull. What''s our excuse?', 'playful', '0001-01-01'),
	('455b16f1-372a-426a-9a8a-25810f109db7', 473, 'We''ve joined a parade by accident. What''s your plan for blending in?', 'adventures', '0001-01-01'),
	('4c64604a-f8a6-4da4-9a84-aa5eb9ae747b', 474, 'Balcony, porch, roof or back step: where would we sit out, and with what?', 'home', '0001-01-01'),
	('7dfee1a6-dcf1-4bdd-b56d-bc2baa98b629', 475, 'What has become simpler in your life since I turned up?', 'appreciation', '0001-01-01'),
	('c705c7ad-992d-407b-89e6-a390379dbb2c', 476, 'Which chore do you secretly find satisfying?', 'everyday', '0001-01-01'),
	('043d54aa-7878-482e-852c-2849eeaabc13', 477, 'When were we braver together than either would have been alone?', 'memories', '0001-01-01'),
	('b6520597-5735-4b10-9fc0-096a7a6ee495', 478, 'What makes you feel rich that has nothing to do with money?', 'about_you', '0001-01-01'),
	('758953b8-758e-4762-9108-92d2032223b3', 479, 'Which animal would you most like to find asleep on the sofa?', 'home', '0001-01-01'),
	('4ebf126d-8a44-4f1e-8f73-829cdee72fde', 480, 'You''re in charge of the picnic. Where are we, and what''s in the basket?', 'adventures', '0001-01-01'),
	('077610da-4480-473a-ba03-e1ba86435f8d', 481, 'What have you done for the first time lately, however small?', 'everyday', '0001-01-01'),
	('85d4efee-2ab2-4a31-8837-2186b05205cd', 482, 'Which word would you ban, and what must people say instead?', 'playful', '0001-01-01'),
	('17cf6a04-5242-426c-9bae-b703099457e5', 483, 'In what way am I delightfully predictable?', 'appreciation', '0001-01-01'),
	('bcee0a0e-9d28-4650-8c6d-7f1db2a5489f', 484, 'What would you wear all the time if you had slightly more nerve?', 'about_you', '0001-01-01'),
	('3cd2f35b-db13-4049-92ab-c43e0c9121f4', 485, 'What have you never seen me do that you hope to witness one day?', 'future', '0001-01-01'),
	('2bd676e4-03f3-48d4-ba3d-ea01b466af02', 486, 'Which adult did you think was impossibly cool when you were young?', 'memories', '0001-01-01'),
	('5b27cf37-b349-473c-ba5e-018d83c9452c', 487, 'What are you doing twenty minutes after we reach a beach?', 'adventures', '0001-01-01'),
	('d94f6367-dd31-42a0-978a-0d79c247a460', 488, 'Whose voice could you listen to reading a bus timetable?', 'about_you', '0001-01-01'),
	('5d6548c6-ea43-4501-9158-770f1dd553e4', 489, 'Which fairy tale would have ended much sooner with you in it?', 'playful', '0001-01-01'),
	('1c001c7d-260f-4deb-be58-241b3e1ba25b', 490, 'What should be playing while we potter about?', 'home', '0001-01-01'),
	('0d01644a-80d3-4930-b311-f0ab060ccb45', 491, 'If we founded a club, what would its members meet to do?', 'future', '0001-01-01'),
	('cdd5b84c-541f-4e2a-b093-684ff60a9498', 492, 'What do you own far too many of?', 'home', '0001-01-01'),
	('be50a2d3-3677-49de-8381-3e15e6720fb1', 493, 'Which thing of yours or mine will last long enough to become an antique?', 'future', '0001-01-01'),
	('a8643d3f-35f3-4f7a-ab86-0705f6a1ff53', 494, 'When do you deliberately take the long way round?', 'everyday', '0001-01-01'),
	('0141af5b-0d52-4be5-ba2b-403b40d2942c', 495, 'What did you do early on purely to impress me?', 'memories', '0001-01-01'),
	('a7a6ace4-d334-4560-9bcb-66b9ac696a6b', 496, 'Which odd little habit of mine would you be sorry to see go?', 'appreciation', '0001-01-01'),
	('c0f6e0ab-f06b-4cf1-8345-4145c3dbdc28', 497, 'When did you first feel like a proper grown-up?', 'memories', '0001-01-01'),
	('770a5b9c-c149-4b1a-b2df-f1f4c5317c00', 498, 'What do you like about the way I talk to people I''ve only just met?', 'appreciation', '0001-01-01'),
	('15bcdb31-50e5-4cdb-81aa-5a75d8e04498', 499, 'Which vegetable am I, and what''s your evidence?', 'playful', '0001-01-01'),
	('6edccc01-4923-4776-aa89-f200452d9751', 500, 'What kind of joke gets you every time, against your better judgement?', 'about_you', '0001-01-01'),
	('b2947eb5-d9ff-4e8c-993a-c76e87dfa172', 501, 'In the board game of us, which square sends you back to the start?', 'playful', '0001-01-01'),
	('570e6a13-db50-46f6-90b8-b7808e7185bd', 502, 'How would a wildly optimistic estate agent describe where you live?', 'home', '0001-01-01'),
	('e70cea5a-a0c1-4e03-b2af-c5b26b1224fa', 503, 'What would you like us to get to the very top of?', 'adventures', '0001-01-01'),
	('9269945c-00d4-42c6-955f-af9f8a5663a5', 504, 'Which song should we save for a really big occasion?', 'future', '0001-01-01'),
	('f33985b6-c55f-484f-8af0-684d88ab80d7', 505, 'A small island is ours for a month. What do you do on the first morning?', 'adventures', '0001-01-01'),
	('92dd3d72-886b-4970-b400-e64f485d9310', 506, 'What do you eat standing up in the kitchen when nobody''s looking?', 'everyday', '0001-01-01'),
	('d06d9ada-342a-4df2-95dd-d3aaf6625703', 507, 'Which story did you want again and again when you were small?', 'memories', '0001-01-01'),
	('9a887de0-273d-463a-9fd0-b86750e716df', 508, 'If you were painting my portrait, which detail would you take most care over?', 'appreciation', '0001-01-01'),
	('dd868c46-746e-4ad4-9c3d-8c4fda71beb5', 509, 'What goes through your head in the first minute after you wake up?', 'everyday', '0001-01-01'),
	('ce5e6536-1c2a-42a6-b548-0f6316057b7f', 510, 'Which of our disagreements about taste do you enjoy too much to settle?', 'appreciation', '0001-01-01'),
	('7bc5b074-ed00-47ba-9266-f438caeffc39', 511, 'Pillows, covers, window, light: what''s your recipe for a perfect bed?', 'home', '0001-01-01'),
	('38dd9f18-d605-4480-9c67-ed107bfb8921', 512, 'What''s a compliment from years ago that you still take out and admire?', 'about_you', '0001-01-01'),
	('6deeb86f-7134-4817-89db-b2af7735f368', 513, 'Which television contest would we enter, and how would we get knocked out?', 'playful', '0001-01-01'),
	('646861c1-8f82-4d69-b893-97b45a50d624', 514, 'Where would be worth getting up in the dark to see the sun rise?', 'adventures', '0001-01-01'),
	('1f3f0089-2be6-4616-ab2c-beb728fb9029', 515, 'What would be a wonderfully unsuitable way to mark our next anniversary?', 'future', '0001-01-01'),
	('cba50de7-54b9-476f-bd15-976e8accbbd0', 516, 'Which mythical creature would make the best neighbour?', 'playful', '0001-01-01'),
	('d8dbf8c4-b1eb-4837-8295-fbca9af7653e', 517, 'What''s the most fun we''ve had without spending a thing?', 'memories', '0001-01-01'),
	('2ebb7714-946d-416d-8f9d-92cfc0ba4b14', 518, 'How would breakfast go if you never had to be anywhere afterwards?', 'everyday', '0001-01-01'),
	('343371ac-1001-4f29-8eba-a56ccbdc279f', 519, 'What useless thing do you still know by heart?', 'about_you', '0001-01-01'),
	('5f1159ad-8a99-4dbf-86ce-8f277e911acd', 520, 'We can take only one photograph on a whole trip. What do you save it for?', 'adventures', '0001-01-01'),
	('7b78fe53-b2b1-40a8-ac80-834c8250daca', 521, 'Which teacher would you like to bump into, and what would you say?', 'memories', '0001-01-01'),
	('8edeebd9-bf84-4ed9-87cd-c3444c2b2c8f', 522, 'What kind of message from me is the nicest to find in the middle of the day?', 'everyday', '0001-01-01'),
	('079a324c-6550-49e8-b36b-cd370fc9a0d5', 523, 'What would your friends say is the most ''you'' thing you''ve ever done?', 'about_you', '0001-01-01'),
	('025d7aba-9a84-4432-92a5-19efc990133f', 524, 'Sooner or later we''ll own an identical pair of something. What will it be?', 'future', '0001-01-01'),
	('c6981a0e-082d-4f47-bcf9-b9e767b40056', 525, 'If you were a dragon, what would you hoard instead of gold?', 'playful', '0001-01-01'),
	('921f47b6-3f78-4c68-9efb-0f686d26e7cc', 526, 'Which thing in my wardrobe looks the most like me?', 'appreciation', '0001-01-01'),
	('18399be9-e5a9-4e91-8409-8cbcfd719f77', 527, 'What''s in the box you keep moving around and never open?', 'home', '0001-01-01'),
	('a66831c5-72a8-4ccf-b2d3-f3486b027e28', 528, 'When did we slip away from something and have a better time by ourselves?', 'memories', '0001-01-01'),
	('b7a65fc4-2a35-49da-acf5-2ac0fa6af748', 529, 'It''s three in the morning and we''re both wide awake. Where do we sneak off to?', 'adventures', '0001-01-01'),
	('c66eb36d-3321-40bc-b079-e8dfe18059dc', 530, 'What''s your favourite sort of favour to be asked?', 'about_you', '0001-01-01'),
	('8208a13a-7446-437f-aab6-1982202b6432', 531, 'Who would you like us to see much more of?', 'future', '0001-01-01'),
	('f10f8483-d8aa-4302-8d6b-0b6dbc5ba1d6', 532, 'Which two foods belong together, whatever the rest of the world says?', 'playful', '0001-01-01'),
	('b5a20257-4644-4e11-be2b-1e25ad95f910', 533, 'On the way back from somewhere, which sight tells you you''re nearly home?', 'home', '0001-01-01'),
	('8aa31f5d-4587-4b0e-bd37-9a1f769368a7', 534, 'Take all the space you need: what did I turn out to be right about?', 'appreciation', '0001-01-01'),
	('a8cb198d-1b1e-417e-85c0-4a64e0a50b2d', 535, 'Any creature can be made big enough to ride. What do you arrive on?', 'playful', '0001-01-01'),
	('3f8e0d7b-3f86-452e-9fb4-f4aeba639a99', 536, 'Which moment of the past week deserves a slow-motion replay?', 'everyday', '0001-01-01'),
	('de441331-7087-4b09-ad38-d888896d4acb', 537, 'What did you make as a child that you considered a masterpiece?', 'memories', '0001-01-01'),
	('09482098-b84f-4e85-a69c-706598ce0593', 538, 'If we planted a tree this week, where would you want to visit it in thirty years?', 'future', '0001-01-01'),
	('d10bef6d-e885-4305-9e1f-28c4c707a559', 539, 'Which of our hellos would you most like to watch again?', 'memories', '0001-01-01'),
	('c5642fc4-7130-4b33-8415-becd246cbdb5', 540, 'What''s your contribution to an evening round a campfire?', 'adventures', '0001-01-01'),
	('322edf3e-694f-4020-ba47-b1790cfe92f6', 541, 'If I could appear beside you for five minutes today, when should I come?', 'everyday', '0001-01-01'),
	('bd207560-040b-4e1c-a700-54bff0916860', 542, 'Which decorating trend will you never allow through the door?', 'home', '0001-01-01'),
	('50fe02bc-6a77-4d08-9081-c932fba4c6ec', 543, 'What do I make look easy?', 'appreciation', '0001-01-01'),
	('367198e5-a9e3-4299-828d-166f5591ef3c', 544, 'An impostor has taken my place. Which question catches them out?', 'playful', '0001-01-01'),
	('f878bc48-8073-48c4-a1bb-36e2fcee9afc', 545, 'What have you seen in someone else''s home that you''ve wanted ever since?', 'home', '0001-01-01'),
	('f2affa0d-bfb2-4b36-8f06-a99c714f1315', 546, 'Which number means something to you, and what''s the story?', 'about_you', '0001-01-01'),
	('a1528133-e3c0-4419-b1f8-895b734aad33', 547, 'Where do I take trouble that I probably think goes unnoticed?', 'appreciation', '0001-01-01'),
	('69702274-16ca-4234-8176-721fa2ce54fb', 548, 'What kind of eccentric do you plan to be in old age?', 'future', '0001-01-01'),
	('b26211b0-02b1-47da-af78-0257ffd0ae53', 549, 'Which fruit is worth all the bother of getting into it?', 'everyday', '0001-01-01'),
	('51760274-9acf-431c-bc10-402d825e8879', 550, 'As a ghost, how would you let me know it was you?', 'playful', '0001-01-01'),
	('e8440a6c-40a1-4dfc-ab4b-eee61143a8d8', 551, 'What do you always pack and never use?', 'adventures', '0001-01-01'),
	('88852199-3e9e-400f-a082-9e3f196bf4de', 552, 'Which widely mocked thing do you love without a shred of irony?', 'about_you', '0001-01-01'),
	('02e91df0-abc4-49f0-8682-16e5412307d6', 553, 'What were you most nervous about before we first spent time alone together?', 'memories', '0001-01-01'),
	('4d591933-1ce4-4512-9247-795bd2309db4', 554, 'If we could one day give a town something anonymously, what would it be?', 'future', '0001-01-01'),
	('5aef1f3b-efae-4bd2-a6da-561641a2b83f', 555, 'Where''s the most unusual place you''d be willing to spend a night?', 'adventures', '0001-01-01'),
	('732ce850-97a0-41bb-9852-4e59677b9b17', 556, 'What''s the best-selling item in the gift shop at the Museum of Me?', 'playful', '0001-01-01'),
	('b9fd4bd6-5d62-4f53-aa7d-a1f23e7f1199', 557, 'Which day of the week gets less credit than it deserves, and why?', 'everyday', '0001-01-01'),
	('d5b04ad7-848d-46dc-bb81-8ddee456994e', 558, 'After time away, what are you happiest to come back to?', 'home', '0001-01-01'),
	('9837a00e-4a23-4723-a715-ce7bfe8dd8b5', 559, 'What am I too modest about?', 'appreciation', '0001-01-01'),
	('c21f9229-dec4-4e53-867e-e1de9e7e8b1b', 560, 'Which texture can you not walk past without touching?', 'about_you', '0001-01-01'),
	('140a9b82-3359-4cf6-b267-dd32da8939e7', 561, 'If you could borrow one of my qualities for a week, which would you take?', 'appreciation', '0001-01-01'),
	('090339de-8073-464f-aaf3-de00b39fc382', 562, 'Where was the least suitable place we ever got the giggles?', 'memories', '0001-01-01'),
	('dc375be2-7c82-4556-8a68-a8ba5decc0f9', 563, 'What are you proud of that would never appear on a certificate?', 'about_you', '0001-01-01'),
	('9b6a9e8a-9ab0-4bf2-ab66-7a252e3b5649', 564, 'Which of my habits do you expect to become magnificent with age?', 'future', '0001-01-01'),
	('21c348c9-2b4e-4a96-a8fe-b4c7c07ffae0', 565, 'What gentle dare would you set me the next time we''re out?', 'adventures', '0001-01-01'),
	('91397843-f87e-4462-8d40-03ad875de22f', 566, 'Which house rule from your childhood did you assume everybody had?', 'home', '0001-01-01'),
	('eab5d3ed-2a60-42c8-8517-36e1867a3549', 567, 'When you''re sure nobody can hear, what do you sing?', 'everyday', '0001-01-01'),
	('b1eef7aa-c8d9-416c-b963-48e515669291', 568, 'What do you remember about first meeting someone important to me?', 'memories', '0001-01-01'),
	('b745e292-e47d-4b3c-8137-cf3986b95e39', 569, 'Which dish would be worth travelling to its home town for?', 'adventures', '0001-01-01'),
	('94eb35f3-6898-4eee-b303-62eaa65e3d54', 570, 'Invent a word for something I always do. What is it, and what does it mean?', 'playful', '0001-01-01'),
	('0a5d81e3-98dd-4fbd-95d5-e54c837e367c', 571, 'How far have you gone just to prove a point?', 'about_you', '0001-01-01'),
	('0aae3b28-ffd4-42bd-bb86-200bc3ff23fe', 572, 'There are suddenly three of you. What do the other two get sent to do?', 'playful', '0001-01-01'),
	('5b7624e8-5118-4c75-af21-26888baa29e1', 573, 'What have I made, written or mended that you wanted to show to someone?', 'appreciation', '0001-01-01'),
	('4090516d-3137-487e-a9b4-b9a519d97f4e', 574, 'Make one bold prediction about my next twelve months. What''s coming?', 'future', '0001-01-01'),
	('4ce1efc0-5fd4-478e-bcb9-326af240b98b', 575, 'Which home from a film or series would you move into tomorrow?', 'home', '0001-01-01'),
	('9a730210-54d3-40ea-b0ef-f01de137c122', 576, 'What''s the silliest thing we''ve ever seriously debated?', 'memories', '0001-01-01'),
	('283aaa64-6b36-4c2b-8334-12cd9da0c455', 577, 'An extra hour turns up today, and chores are banned. How do you spend it?', 'everyday', '0001-01-01'),
	('e12bb75a-4e16-4f0f-a00d-ad9e440b22f0', 578, 'Which moment of ours do you wish someone had photographed?', 'memories', '0001-01-01'),
	('dc5f57eb-3e29-4f99-91f4-5916a6c85fdb', 579, 'What''s slightly broken at home that you''ve simply learned the knack of?', 'home', '0001-01-01'),
	('63c96420-8d49-4117-b795-8ba4980e11d5', 580, 'It rains for our entire holiday. How does it still end up being a favourite?', 'adventures', '0001-01-01'),
	('cbf4f7b5-2571-45e6-8235-42cc9b0fa80e', 581, 'Which song sounds the way it feels to be around me?', 'appreciation', '0001-01-01'),
	('fa115a24-409e-4e26-8c6d-ad0452ef2435', 582, 'What are you partway through reading, watching or listening to, and how''s it going?', 'everyday', '0001-01-01'),
	('c4fdaa12-d608-45e8-a35d-7e0d60d9ee66', 583, 'I''m running for mayor and you''re in charge of the posters. What''s the slogan?', 'playful', '0001-01-01'),
	('73884b26-a652-4f63-81c3-90ff719b8148', 584, 'What did you find out embarrassingly late in life?', 'about_you', '0001-01-01'),
	('48e7fa78-248b-4ec3-b853-907343628016', 585, 'Which sporting event would you go to just for the atmosphere?', 'adventures', '0001-01-01'),
	('1a78c389-f6cd-4369-938c-e1b76d15b647', 586, 'If one table anywhere could stay reserved for us, which of our old ones would it be?', 'memories', '0001-01-01'),
	('37c6af7c-a1cb-426d-88d2-400a1d611aa9', 587, 'What do you hope we never get too sensible for?', 'future', '0001-01-01'),
	('9950da67-ae82-402e-940e-21ca4cd724c8', 588, 'On the route you take most often, what do you always look at?', 'everyday', '0001-01-01'),
	('886b91d2-910f-4c50-ae8a-443cd47dad22', 589, 'What would your very petty scheme be as a supervillain?', 'playful', '0001-01-01'),
	('3ddacd9d-4063-4c3a-989c-5269840d5cde', 590, 'Which of your quirks do I take in my stride?', 'appreciation', '0001-01-01'),
	('416e2efa-160f-4d5c-bacd-10f59679706c', 591, 'What could you watch an expert do for hours?', 'about_you', '0001-01-01'),
	('40c8b37b-4b83-464c-8c16-02b385933e01', 592, 'Where should there be a little plaque about us, and what would it say?', 'memories', '0001-01-01'),
	('8cae2715-08de-40db-9ce2-839517b2c5ba', 593, 'What would you be glad to have less of by this time next year?', 'future', '0001-01-01'),
	('4fe5edc5-6e4c-4bf5-b4b6-f84addb0885a', 594, 'We take the next bus to the end of the line. What would count as a triumph?', 'adventures', '0001-01-01'),
	('062b824e-db95-4a0b-a8c2-ad8571f7302b', 595, 'If you could order any view for the kitchen window, what would it be?', 'home', '0001-01-01'),
	('daa9b047-e042-4973-a09d-cac5e8c7538b', 596, 'What''s the nicest thing someone has said about me behind my back?', 'appreciation', '0001-01-01'),
	('6980178e-361d-400b-9b6a-9af948c67090', 597, 'When did someone you don''t know last make your day a bit better?', 'everyday', '0001-01-01'),
	('461ffc00-3531-431f-a70f-3ebc359cf49f', 598, 'What was on the walls of the room you grew up in?', 'home', '0001-01-01'),
	('478620a6-fe54-4464-a736-792c7931ed6c', 599, 'How can I tell when you''re having a really good time?', 'about_you', '0001-01-01'),
	('c4b672d4-051a-4aea-b990-f373396f4edf', 600, 'Describe your favourite film as boringly as you can. What happens in it?', 'playful', '0001-01-01'),
	('61b0c7cd-bf02-414f-85a1-a25665025358', 601, 'Which place did you expect nothing from and end up loving?', 'adventures', '0001-01-01'),
	('b4b63722-d8fe-4538-a4f0-21c446019fba', 602, 'What would give me away within an hour of becoming a spy?', 'playful', '0001-01-01'),
	('9213cb1c-64a2-4f56-9d83-a59bde30d334', 603, 'How would you like to spend your next birthday with a zero in it?', 'future', '0001-01-01'),
	('9dd8bf2f-5e13-4e64-960b-d49828e13cd5', 604, 'Which silly side of you gets more fresh air since we met?', 'appreciation', '0001-01-01'),
	('92b336cd-7cd1-40fa-9d04-975cd2a47f7a', 605, 'What''s the latest we''ve ever stayed up, and what kept us going?', 'memories', '0001-01-01'),
	('317475b4-49ab-4d1d-9744-48cbc8230ef2', 606, 'What''s the best scrap of conversation you''ve overheard lately?', 'everyday', '0001-01-01'),
	('a79cc99a-5114-4f23-b1d6-c283e0f3ecb4', 607, 'If we gave next month a theme, what would you pick?', 'future', '0001-01-01'),
	('38658480-34cb-4782-b699-c0bc5c98e519', 608, 'Which building would you love to be let into after closing time?', 'adventures', '0001-01-01'),
	('30b38681-588b-4512-a680-7c4432cfc44b', 609, 'What was your first username, and how do you explain it?', 'memories', '0001-01-01'),
	('61e30fc3-1e0f-4a95-a5d0-44bbb4f86fd4', 610, 'A goose has adopted us and won''t be talked out of it. How do we each handle this?', 'playful', '0001-01-01'),
	('81a6c5aa-de1d-46a1-a3c9-3b212b3de0cc', 611, 'Which recipe would you write inside the cupboard door so it''s never lost?', 'home', '0001-01-01'),
	('b248ec87-5666-4183-85b9-23af7253e2a6', 612, 'What do you predict I''ll be wearing at eighty?', 'future', '0001-01-01'),
	('c8f03aa7-6e40-4f19-a53e-6632ec1caa31', 613, 'Where do you think the fancy version is always worth it?', 'about_you', '0001-01-01'),
	('d8d3265e-cb65-4e18-93c4-8cdfdafb1f3b', 614, 'Which everyday smell makes you slow down and take a second sniff?', 'everyday', '0001-01-01'),
	('7b0fb3ed-1b13-4a97-a588-82e6ea2e716d', 615, 'What have you seen me do that took some nerve?', 'appreciation', '0001-01-01'),
	('48dd60bc-9896-4de2-bcd9-ee4128863134', 616, 'We''ve been shrunk to the size of teaspoons for the afternoon. Where do we head?', 'playful', '0001-01-01'),
	('10a45172-7e28-4dd2-ae19-df97bd90076a', 617, 'Lighthouse, windmill, old library: what would you most like to turn into a home?', 'home', '0001-01-01'),
	('06021209-9ea0-4970-850d-37a9aff6f188', 618, 'What tiny twist of luck do we have to thank for our meeting?', 'memories', '0001-01-01'),
	('3063b294-78a2-448e-8ad6-f841fc53611a', 619, 'Which dish tastes most like where you come from?', 'about_you', '0001-01-01'),
	('b5055a0d-b9db-4000-9760-e25ed78a7b04', 620, 'What sign that I''ve been in a room do you like finding?', 'home', '0001-01-01'),
	('c95a8583-34d0-45f0-8add-da02a74b08ed', 621, 'Describe an unremarkable day ten years from now. What''s the best part?', 'future', '0001-01-01'),
	('08353ccf-19be-47cd-93e2-2489a6c03f88', 622, 'When did I properly take you by surprise?', 'memories', '0001-01-01'),
	('9eba5483-aea7-4af6-89f8-6da602ebc94c', 623, 'What do you love now only because I introduced you to it?', 'appreciation', '0001-01-01'),
	('60d48ed2-c7aa-44eb-9d77-c44cda65389c', 624, 'Which book or film has made you long to go where it''s set?', 'adventures', '0001-01-01'),
	('8bae3087-80fe-469b-ae7c-d6daf736d7d7', 625, 'Who have you been meaning to ring, and what would you tell them first?', 'everyday', '0001-01-01'),
	('a9519dc7-e74e-43b8-a439-75ea97d1ae79', 626, 'What''s your wrestling name, and how do you make your entrance?', 'playful', '0001-01-01'),
	('ed7e290d-54dc-483a-ab98-b10e6efceb71', 627, 'First hour in a city we don''t know: what do you want to do with it?', 'adventures', '0001-01-01'),
	('f9d1042e-bc7e-4455-a6e4-939f54e6b71e', 628, 'Which album do you always play from beginning to end?', 'about_you', '0001-01-01'),
	('ba3dad52-b1e8-4c49-a023-54a1ea24b415', 629, 'What were you most delighted to discover we had in common?', 'memories', '0001-01-01'),
	('f9e90799-8f07-4686-a281-6967e7b50966', 630, 'Our podcast has eleven devoted listeners. What''s it about?', 'playful', '0001-01-01'),
	('53e0d488-d1ea-463e-8942-a1a3c8ab305b', 631, 'Which painting, building or sculpture has stopped you in your tracks?', 'about_you', '0001-01-01'),
	('2fb33880-1409-4201-aba0-0c416a73c9eb', 632, 'What''s the daftest thing you''ve done on autopilot?', 'everyday', '0001-01-01'),
	('fdd70018-2919-4f5c-9530-e33407f82a41', 633, 'We''re given a patch of earth the size of a door. What do we grow?', 'home', '0001-01-01'),
	('1c1ba3ba-2063-455b-bc13-ea82f4429df1', 634, 'Which place have you heard so many stories about that you need to see it yourself?', 'adventures', '0001-01-01'),
	('2ba8ae66-c943-4d2d-be7d-47bec17fa695', 635, 'How would you pick me out from far away, with my back turned?', 'appreciation', '0001-01-01'),
	('3f103527-ebb8-4780-b796-d383c30173a6', 636, 'What do you put on to watch when you''re too tired to choose?', 'everyday', '0001-01-01'),
	('174e979c-bc46-484b-ac3b-56b2e84ae050', 637, 'Which invention do you hope arrives in time for us to enjoy it?', 'future', '0001-01-01'),
	('17d3db3a-0a21-4668-be0c-ff93f9614919', 638, 'Archaeologists dig up your things in a thousand years. What do they misunderstand?', 'playful', '0001-01-01'),
	('e4e92ec6-66cd-43ac-8fd2-5e2ba14caf9d', 639, 'What was the first dish you learned to make, and who showed you?', 'memories', '0001-01-01'),
	('cce41613-80d7-4273-8972-c23cd531539d', 640, 'Which of my laughs is your favourite, and what sets it off?', 'appreciation', '0001-01-01'),
	('d620ef58-03dc-4f95-979f-720f9722d308', 641, 'You may ask a crystal ball one thing, as long as it''s trivial. What do you ask?', 'future', '0001-01-01'),
	('4752b536-12c7-4d3e-8866-c63dea80eb75', 642, 'What sort of weather makes you want to drop everything and go outside?', 'everyday', '0001-01-01'),
	('937b53b0-174f-4e14-b1df-fa14406bc067', 643, 'If we lived in one tiny room, what would you still insist on making space for?', 'home', '0001-01-01'),
	('87b84cde-d6df-425b-8f37-f03312a13a5d', 644, 'What unlikely thing can be relied on to bring a tear to your eye?', 'about_you', '0001-01-01'),
	('ade8627a-d593-46df-bc1f-54e0aeb93cd2', 645, 'Which fictional double act are we, and who is who?', 'playful', '0001-01-01'),
	('4175aef5-bdb6-433d-beaa-eb17eda6d6d0', 646, 'Honestly, how much fuss do you like on your birthday, and what kind?', 'about_you', '0001-01-01'),
	('71356673-e000-4366-90a7-c0d269122b54', 647, 'What shall we bet on now and settle in five years?', 'future', '0001-01-01'),
	('6510c2cd-1c01-469a-b064-09762f9359db', 648, 'How would you tempt me to somewhere extremely cold?', 'adventures', '0001-01-01'),
	('b84c979c-5d69-41e6-9a89-97dd3c0cb7d7', 649, 'Which toy went everywhere with you, and what became of it?', 'memories', '0001-01-01'),
	('9583a004-121a-4b0d-ade7-a6dd7f2866a4', 650, 'What''s the most absurd dream you can remember having?', 'playful', '0001-01-01'),
	('7877b839-f6b7-4c23-b5b0-40ec322f8a34', 651, 'When have I joined in with something purely because you love it?', 'appreciation', '0001-01-01'),
	('a63908bf-bf05-4d14-8881-44e754fb24d9', 652, 'What are you working towards that I could cheer for more loudly?', 'future', '0001-01-01'),
	('a8c07177-b5ee-4717-9ad8-5f0e996db4d2', 653, 'You get a shed of your own, no questions asked. What goes on in there?', 'home', '0001-01-01'),
	('89c86fc6-0010-4f91-917f-e20b67376880', 654, 'Which badly designed thing do you do battle with every day?', 'everyday', '0001-01-01'),
	('1f7b950c-6fba-4bd3-b2e7-02dfb0e13e9a', 655, 'What''s the closest we''ve come to missing something, and how did we make it?', 'memories', '0001-01-01'),
	('b4724eb2-dd0e-4936-a2dd-400e6d774f6c', 656, 'What have you been recommending to anyone who''ll listen?', 'everyday', '0001-01-01'),
	('4992457e-89bc-4273-bb7e-12a940d1f740', 657, 'Which one-day class would you sign us up for without telling me?', 'adventures', '0001-01-01'),
	('a632406d-6251-4755-8cc2-f3ede451084d', 658, 'What would you call a cottage of ours, if it had to go on the gate?', 'home', '0001-01-01'),
	('51040d8b-7632-499a-a996-dbfa54f64bee', 659, 'Breakfast, lunch and dinner can each be in a different country. What''s the route?', 'adventures', '0001-01-01'),
	('14a46235-e0df-4da0-a333-cba0685dc7b7', 660, 'What have you noticed about the way I am with animals?', 'appreciation', '0001-01-01'),
	('66b68920-4e4d-4978-bfcd-5b63471c2bba', 661, 'Which of your habits can you trace back to one particular person?', 'about_you', '0001-01-01'),
	('5333650f-e640-49ea-a4d8-7d6b01fb6314', 662, 'What were you thinking, back at the beginning, that you were too shy to say?', 'memories', '0001-01-01'),
	('612092b4-84ce-4a53-a22f-680bdc053634', 663, 'Write a five-star review of me in the style of a kettle review. What does it say?', 'playful', '0001-01-01'),
	('49e3d11e-4d92-4119-a23c-fef15dfef980', 664, 'Which household task has one correct method, namely yours?', 'home', '0001-01-01'),
	('2bf8628c-cee4-4c7b-8701-a8ff0383a0df', 665, 'Airship, sleigh, sidecar, camel: how would you most like us to arrive somewhere?', 'adventures', '0001-01-01'),
	('8a1ffdf7-d0e7-41c6-8038-d4dbc3571589', 666, 'What excuse should we find to throw a party?', 'future', '0001-01-01'),
	('411355f6-20b8-4672-9e48-843f74999701', 667, 'Which story''s ending would you rewrite, and how?', 'about_you', '0001-01-01'),
	('c35c09f3-6092-4200-92c8-50c1e41578e7', 668, 'Name a paint colour after my mood first thing in the morning. What''s on the tin?', 'playful', '0001-01-01'),
	('8d634656-1559-436b-88c2-9ef984768103', 669, 'What are you comically thrifty about?', 'everyday', '0001-01-01'),
	('fe9b5c0d-e579-4714-8598-675b014cf31e', 670, 'Where do our differences come in most handy?', 'appreciation', '0001-01-01'),
	('5987a18d-ada0-44cf-91ab-d9b486476a7c', 671, 'Which film do you remember less for the plot than for watching it with me?', 'memories', '0001-01-01'),
	('45962a14-7688-4cb8-a6a3-1c99e148fc3e', 672, 'What''s the first thing you do once the door shuts behind you?', 'home', '0001-01-01'),
	('1e54aae0-cf73-40b5-8d5a-c185fe38d3d7', 673, 'If we both woke up fluent in a new language, where would we go to show off?', 'adventures', '0001-01-01'),
	('ecf9e0e5-e8d3-4e44-bbf8-b148460f9e6a', 674, 'Which picture of you looks the most like how you feel?', 'about_you', '0001-01-01'),
	('da4fb505-69f4-4b3b-9935-8adb5be4584e', 675, 'What do you listen to when you need to get things done?', 'everyday', '0001-01-01'),
	('de38d176-d352-4ea4-8f84-499b87fc0d7a', 676, 'In our grand museum heist, what''s your role and what''s mine?', 'playful', '0001-01-01'),
	('39205d38-87a7-48b2-bbf3-da2a5b44b097', 677, 'Which ''first'' do we still have ahead of us that you can''t wait for?', 'future', '0001-01-01'),
	('f9273ba7-4bdd-430e-a07f-341ff49348ca', 678, 'What did you get away with as a child that you can safely confess now?', 'memories', '0001-01-01'),
	('7ce0cee7-a1db-4be9-8982-f8c93af7dde4', 679, 'When has my stubbornness turned out to be a very good thing?', 'appreciation', '0001-01-01'),
	('c1578fea-0104-44d8-b627-fb94ed3a4afe', 680, 'What''s the finest kitchen disaster either of us has produced?', 'memories', '0001-01-01'),
	('ac6ff5fd-fa73-4b4f-b797-4dfb2f905dd9', 681, 'Cave, tunnel or old mine: how far underground could I persuade you to go?', 'adventures', '0001-01-01'),
	('06f1583e-137e-4de4-bb2c-bef9e5fdb710', 682, 'Your phone takes tomorrow off. What do you miss first?', 'everyday', '0001-01-01'),
	('a3af31e0-72b0-477a-bb9e-877b82e93d85', 683, 'What should I remind you of in ten years, in case you''ve forgotten?', 'future', '0001-01-01'),
	('96119f90-02da-40bc-80ef-4d62f7f5a84c', 684, 'What am I hopelessly optimistic about, in a way you''d never want to change?', 'appreciation', '0001-01-01'),
	('85c9e757-8618-41d2-ad55-677ec1b4c0cc', 685, 'What do people tend to assume about you that''s nowhere near true?', 'about_you', '0001-01-01'),
	('8c10b16c-9d19-468c-a72c-fe48b0e1c381', 686, 'Aliens have watched only us for a week. What do they conclude about humans?', 'playful', '0001-01-01'),
	('8dc8b8d5-5032-47ad-b87a-e80e79aaa997', 687, 'What has been in your fridge the longest, and what''s the plan for it?', 'home', '0001-01-01'),
	('e9bd55ee-9239-4138-8fba-c02ccfc4877e', 688, 'What will we be insufferable experts on in fifteen years?', 'future', '0001-01-01'),
	('b8869cf7-7502-4f11-8d31-46b5d6077e2c', 689, 'What have you found out this week that you''re itching to tell someone?', 'everyday', '0001-01-01'),
	('ccdf660c-089f-47e1-ba21-7db9087ebd19', 690, 'Which cup do you always reach for, and what''s wrong with the others?', 'home', '0001-01-01'),
	('c09a5c7a-4466-4bbc-8f7a-bdd54be2e240', 691, 'The first time you saw where I lived, what caught your eye?', 'memories', '0001-01-01'),
	('60cbfaad-3a57-4f40-9df7-76ee95696cea', 692, 'What''s endearing about me when I''m half asleep?', 'appreciation', '0001-01-01'),
	('1da6cb82-9b9a-4098-bd91-0cf76a30336b', 693, 'Which sound would you travel a long way to hear in person?', 'adventures', '0001-01-01'),
	('00552098-f48a-4523-bbfe-1cfdbae9c4ff', 694, 'A tiny referee follows us everywhere. What earns each of us a yellow card?', 'playful', '0001-01-01'),
	('3b5fe632-6c07-4906-af72-803ed07aa1dc', 695, 'If I could drop in on one afternoon of your life before we met, which would you pick?', 'memories', '0001-01-01'),
	('885e6815-0da8-45f8-a4cb-eb55e12dce42', 696, 'What would your teenage self find unexpectedly cool about you?', 'about_you', '0001-01-01'),
	('296ab4a3-5c9b-48ad-a0a4-689820fc781d', 697, 'The circus needs two more acts by tonight. What do we offer?', 'playful', '0001-01-01'),
	('9d0e2392-ddb2-444a-96ee-cf3eb21105fa', 698, 'Which very niche museum would you happily drag me round?', 'adventures', '0001-01-01'),
	('8e4d931c-15be-4e7a-bccd-03d5d9e3a807', 699, 'What''s something brave you did that looked like nothing from the outside?', 'about_you', '0001-01-01'),
	('5c523ad9-10a5-4cc8-be24-22df9389406c', 700, 'Which stranger has earned a permanent place in our story?', 'memories', '0001-01-01'),
	('c9f33969-76b6-4eef-aaa5-11c6a32f1c8d', 701, 'What''s the best thing you''ve ever got second-hand?', 'home', '0001-01-01'),
	('00b375f3-fef3-4a39-b56b-8942f74cb0bf', 702, 'When our days are entirely our own, what happens at eleven each morning?', 'future', '0001-01-01'),
	('a9447282-2962-4d35-a2ba-d0ee92f8d6fa', 703, 'Layer by layer, what goes into the sandwich you''d put your name to?', 'everyday', '0001-01-01'),
	('cc99c64e-0b4e-423f-85b1-f542ad7fe27e', 704, 'What''s unmistakably me about the way I write a message?', 'appreciation', '0001-01-01'),
	('91e1065a-6311-4c28-bc68-a2498504fcdd', 705, 'Which month suits your personality best?', 'about_you', '0001-01-01'),
	('c5c610ef-e967-4f27-a116-b03e76cc6ae6', 706, 'What''s the strangest resident of your drawer of odds and ends?', 'home', '0001-01-01'),
	('f3d08543-0220-4ee7-9a6b-41a542be3539', 707, 'What gets better about a gathering once I''ve arrived?', 'appreciation', '0001-01-01'),
	('30df9e3c-b3ca-4a08-bb1b-529e486a590d', 708, 'Which sport would be improved by one new rule, and what''s the rule?', 'playful', '0001-01-01'),
	('a4ad2472-02bb-48fa-a398-384075a320af', 709, 'What is your liveliest group chat going on about at the moment?', 'everyday', '0001-01-01'),
	('5b3f2cce-984e-42b6-8dd4-6b8f42ce8523', 710, 'You''re giving me a tour of where you grew up. What''s the first unofficial stop?', 'adventures', '0001-01-01'),
	('dbc7b6ba-9adf-4d2f-b852-d3a86456c084', 711, 'Which walk of ours could you retrace step by step?', 'memories', '0001-01-01'),
	('1d9ecec7-5c8c-4219-bffa-b7f3b7f136ef', 712, 'What would make tomorrow two per cent better than today?', 'future', '0001-01-01'),
	('09614796-1160-439f-8a3c-281a45348222', 713, 'You''re interviewing a cat for a senior position. What''s your toughest question?', 'playful', '0001-01-01'),
	('1158cb7e-6a6e-453a-b59a-6e0d551d0fb2', 714, 'Which instrument can you see yourself taking up, and how worried should I be?', 'future', '0001-01-01'),
	('27a74434-0db1-4b1d-8567-7c7af8b76df1', 715, 'What''s your idea of the perfect souvenir?', 'adventures', '0001-01-01'),
	('8b93302a-48da-48fc-a987-96768d4b2cbc', 716, 'Where are you closest to being a regular, and what''s your usual?', 'everyday', '0001-01-01'),
	('954ce26a-dba4-483c-a76c-c323c2bdc601', 717, 'Which celebration of ours got it exactly right?', 'memories', '0001-01-01'),
	('617a7505-d12c-4b74-a76d-ccb3bd29caf7', 718, 'The power is off all evening. How do we pass the time?', 'home', '0001-01-01'),
	('a438280c-c85a-429d-9a88-551339e84ffb', 719, 'What little superstition do you keep up, just in case?', 'about_you', '0001-01-01'),
	('e3c6c566-6f30-4039-99f5-53750bb63e0a', 720, 'A large, warm egg arrives in the post, addressed to us both. What hatches?', 'playful', '0001-01-01'),
	('9ef27632-b34d-4a32-9bf7-949760c21dcd', 721, 'Which of my terrible jokes are you secretly fond of?', 'appreciation', '0001-01-01'),
	('791e8e8a-e2f3-4d81-a458-be18ed914c74', 722, 'What does everyone else seem to love that leaves you baffled?', 'about_you', '0001-01-01'),
	('7d80498e-92cc-4076-9cdb-5652d52bd2ab', 723, 'When were we most thoroughly lost?', 'memories', '0001-01-01'),
	('9e653b23-d1a9-4163-a1a0-051cf4ddfabc', 724, 'What are the ideal conditions for a nap?', 'everyday', '0001-01-01'),
	('bf6314de-55a3-47ab-8b49-2c916e4dd36e', 725, 'Which place do you want to visit purely because of its name?', 'adventures', '0001-01-01'),
	('54d550f6-9be4-45fb-88ff-20665fa4580c', 726, 'What''s the nicest part of doing nothing with me?', 'appreciation', '0001-01-01'),
	('a59b9156-1868-4f82-b736-7780eeb56515', 727, 'We have until morning to fool an art gallery. What do we exhibit?', 'playful', '0001-01-01'),
	('ff32e0f1-748d-46ac-a12d-02232a7f7b91', 728, 'Which three things must be in the cupboard before you feel properly stocked?', 'home', '0001-01-01'),
	('ce962229-c64e-4dfe-ba34-a4cbc31f6ff8', 729, 'What would you like me to ask you again a year from now?', 'future', '0001-01-01');

INSERT INTO public.rate_limit_attempts VALUES
	('67afdcfd-e39a-43b2-a39b-ae00e3081d1a', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.16912+00'),
	('6a0ab170-1e2c-4626-8072-caaaf3b75650', '\xac278843716055004e114f40f3d068b81baef2c9fc9624c7a6d689b559ce6851', '2027-01-06 13:00:00.185028+00'),
	('cdd55b4f-9caf-4606-bf32-c520c31ace76', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.201956+00'),
	('907c7509-716d-4c30-8282-4f2d237e2737', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.389139+00'),
	('8b381111-5f71-4886-a764-de4bce898274', '\xd4e597268b8129dbac3e505ca6eb166b25d4b1ab1105509aca022f4b66c36454', '2027-01-06 13:00:00.398467+00'),
	('e6c6a713-7a1f-4378-98e3-3d8beb794712', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.409585+00'),
	('5d2083bc-be7e-4b4c-9a68-ddf1d7dd650f', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.459649+00'),
	('af053066-5e1c-4531-9f72-513d8bae590d', '\xdb1cefb5951c2bcf84edde1f50928be5ba2a5942648c221123fdd6caaa951d23', '2027-01-06 13:00:00.465826+00'),
	('374858ef-ebde-4768-bbf5-73903f933933', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.474211+00'),
	('4897db7f-f537-4bb5-8252-18802cc6a26e', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.519095+00'),
	('6ab4169b-3490-4ac0-9442-b4c5118ede81', '\x84c893c3cd903e9894e86ae2eeadcffd2bf5fcf53cc9ad169950b8d2065b808f', '2027-01-06 13:00:00.527283+00'),
	('ee593431-2932-4b55-b412-db58718d37fe', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.545363+00'),
	('f4c297c2-4806-4882-955c-611b238f5f48', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.620476+00'),
	('e28bd774-75c4-45c0-b47c-a9e3032d0eb3', '\x3a4e16f96c2ff7680ce4ff3833cad0cd05668a13f70a44307184488969916490', '2027-01-06 13:00:00.627559+00'),
	('55473e25-11e7-4641-9df9-0298ddd5e70d', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.641098+00'),
	('45663810-15ea-4328-8750-1826c696d517', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.706215+00'),
	('bb7b05c6-f293-4555-9fdd-ea5a43c683c2', '\x6e5c15d1f2039b92605c6d669fa3fc50e86e007707b45661347b4134f0b2d128', '2027-01-06 13:00:00.718433+00'),
	('184539ad-de06-4297-b92c-396db86a4cf3', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.727415+00'),
	('10e3e4b0-f66f-4429-b065-d849fbe660d2', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.759002+00'),
	('a0d0dc7a-03b2-41d7-97cf-6e256ae2f3c8', '\x3b58e191399b53fe1045264677090b9a4c7d3268302cd4252baaca11fab79ab0', '2027-01-06 13:00:00.762476+00'),
	('252aa886-ff6b-4a2c-9122-3ff6cd1a94fa', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.768651+00'),
	('84d13e4f-7537-4262-9c07-6416630838cb', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.803271+00'),
	('f1d942ba-d670-4c7c-a0b9-f0e330e6f8b7', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.818222+00'),
	('430636df-4107-4b1b-a707-b35d76556853', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.854158+00'),
	('c221c8ff-7872-4589-9610-95db9cb3c15d', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.865841+00'),
	('16fd6c86-83e1-4e7e-859a-1b85c901d68b', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.898724+00'),
	('920b2b14-47da-42a8-97b1-93c376366f71', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.922643+00'),
	('671e7bd2-b2d3-404e-8783-50427213b09c', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:00.959257+00'),
	('cabbd40f-37b8-451e-9ca7-17fb2748c2d5', '\xac278843716055004e114f40f3d068b81baef2c9fc9624c7a6d689b559ce6851', '2027-01-06 13:00:00.963554+00'),
	('e5530aaf-9258-4cb8-80d5-2679eda1f25e', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-06 13:00:01.335371+00'),
	('5384110f-c8ca-4046-a736-ec008ef33c07', '\x54500471c1c63590343a19a64db57d098be99b28a03ee6b9e1ebc9ad2597f91c', '2027-01-08 12:30:00.770357+00');

INSERT INTO public.reflections VALUES
	('What felt unhurried this week?', 'SECRET private reflection', false, '701e2535-05db-418c-988c-030d65de7d05', 'da7ac94f-6d77-4e22-994b-e49258b65ea2', '012c815d-74d6-466a-98db-99a1eedc337c', 21, '2027-01-08 11:30:00.338334+00'),
	('What would you like to remember about today?', 'I like our Sundays', true, '701e2535-05db-418c-988c-030d65de7d05', 'dbf0bc3d-d22d-42b7-b0d9-aea4f3597bff', '012c815d-74d6-466a-98db-99a1eedc337c', 22, '2027-01-08 11:30:00.349884+00'),
	('', 'SECRET unshared reflection', false, '701e2535-05db-418c-988c-030d65de7d05', '07fc6f40-8e2b-475b-a914-11f539e8166f', '012c815d-74d6-466a-98db-99a1eedc337c', 24, '2027-01-08 11:30:00.359535+00');

INSERT INTO public.signals VALUES
	('thinking', '{}', '2027-01-08 11:30:00.706624+00', '701e2535-05db-418c-988c-030d65de7d05', '725f89d3-432d-4a74-8bbc-89d47122b8d6', '012c815d-74d6-466a-98db-99a1eedc337c', 40, '2027-01-08 11:30:00.687178+00'),
	('heartbeat', '{300,600,300}', NULL, '701e2535-05db-418c-988c-030d65de7d05', '70c650d4-be8e-4587-aad3-6d89a5f68595', '3d438a9e-76d8-4611-a659-f41a2db6c794', 41, '2027-01-08 11:30:00.730115+00');

INSERT INTO public.songs VALUES
	('A song', 'An artist', 'https://example.com/song', 'From the ferry', '701e2535-05db-418c-988c-030d65de7d05', 'a6e970c7-bade-48b9-b57a-b7f13c2b9e92', '3d438a9e-76d8-4611-a659-f41a2db6c794', 32, '2027-01-08 11:30:00.507104+00');

INSERT INTO public.tombstones VALUES
	('701e2535-05db-418c-988c-030d65de7d05', 'answer-reactions', 'e482a968-8f5b-4d7f-abdf-674aa83207a0', '012c815d-74d6-466a-98db-99a1eedc337c', 7),
	('701e2535-05db-418c-988c-030d65de7d05', 'answer-reactions', 'e482a968-8f5b-4d7f-abdf-674aa83207a0', '3d438a9e-76d8-4611-a659-f41a2db6c794', 7),
	('701e2535-05db-418c-988c-030d65de7d05', 'answer-comments', '29cf1438-b2fd-4d98-bfbd-2accac2db628', '3d438a9e-76d8-4611-a659-f41a2db6c794', 12),
	('701e2535-05db-418c-988c-030d65de7d05', 'answer-comments', '29cf1438-b2fd-4d98-bfbd-2accac2db628', '012c815d-74d6-466a-98db-99a1eedc337c', 12),
	('701e2535-05db-418c-988c-030d65de7d05', 'reflections', '07fc6f40-8e2b-475b-a914-11f539e8166f', '3d438a9e-76d8-4611-a659-f41a2db6c794', 24),
	('701e2535-05db-418c-988c-030d65de7d05', 'plans', '93a0eb94-e0b2-4dda-83a2-4fb315480a0e', '3d438a9e-76d8-4611-a659-f41a2db6c794', 31),
	('701e2535-05db-418c-988c-030d65de7d05', 'plans', '93a0eb94-e0b2-4dda-83a2-4fb315480a0e', '012c815d-74d6-466a-98db-99a1eedc337c', 31);

INSERT INTO public.user_sessions VALUES
	('d6a176e2-cef5-4a8e-8e0f-1d6512be54cf', '012c815d-74d6-466a-98db-99a1eedc337c', 'Ann''s tablet', '2027-01-06 12:00:01.654921+00', '2027-01-06 12:00:01.654921+00'),
	('69f064ba-56b1-4538-809b-7ec7b72cd1c3', '012c815d-74d6-466a-98db-99a1eedc337c', NULL, '2027-01-06 12:00:00.263459+00', '2027-01-08 11:30:00.001018+00'),
	('6aa7c0c3-ca2b-47de-a42b-44fc0841a611', '3d438a9e-76d8-4611-a659-f41a2db6c794', NULL, '2027-01-06 12:00:00.434874+00', '2027-01-08 11:30:00.057934+00'),
	('8d50db34-6cb4-45c2-b272-4e21c1addee4', '45b33ef9-09ee-4ecb-b7f6-500370f2f671', NULL, '2027-01-06 12:00:00.496992+00', '2027-01-08 11:30:00.659589+00'),
	('b46bff2c-6bb1-4498-af8f-41050681b671', 'bf8102e9-c6fa-40d9-8e68-e1ff167b091d', NULL, '2027-01-06 12:00:00.784208+00', '2027-01-08 11:30:00.78122+00'),
	('7d4f6bfb-5291-4e7b-923a-1433d536f477', '738f960d-9316-4dd8-8d88-888a2f784bcc', NULL, '2027-01-06 12:00:00.588863+00', '2027-01-08 11:30:00.934109+00'),
	('1a9b6c9b-2742-4173-bacd-be21f04c7fea', 'fe4ce3fa-241c-4549-9b77-ab3c2ba56656', NULL, '2027-01-06 12:00:00.670048+00', '2027-01-08 11:30:00.946314+00'),
	('75b79bff-6b79-4833-a12a-f96ad73e2df4', 'dd3b398d-0418-42b4-8e50-f50ba11d7663', NULL, '2027-01-06 12:00:00.743536+00', '2027-01-08 11:30:00.974755+00');

INSERT INTO public.users VALUES
	('bf8102e9-c6fa-40d9-8e68-e1ff167b091d', 'gus@example.com', NULL, 'Gus', NULL, 'UTC', NULL, '{}', '2027-01-06 12:00:00.781697+00'),
	('45b33ef9-09ee-4ecb-b7f6-500370f2f671', 'cat@example.com', NULL, 'Cat', NULL, 'UTC', '8c6915f1-ff89-4c50-9632-9a4c6d11641b', '{}', '2027-01-06 12:00:00.493485+00'),
	('738f960d-9316-4dd8-8d88-888a2f784bcc', 'dan@example.com', NULL, 'Dan', NULL, 'UTC', '8c6915f1-ff89-4c50-9632-9a4c6d11641b', '{}', '2027-01-06 12:00:00.582616+00'),
	('012c815d-74d6-466a-98db-99a1eedc337c', 'ann@example.com', '$bcrypt-sha256$v=2,t=2b,r=12$VOvVHDQz39GhMfUFRDQPsO$yLwi..DuhqWuqvuUqDiBbrv7FRA3HqS', 'Ann', '1f233afe-21f5-4ce1-9fc1-f60cb52734fb', 'Europe/Berlin', '701e2535-05db-418c-988c-030d65de7d05', '{}', '2027-01-06 12:00:00.251018+00'),
	('3d438a9e-76d8-4611-a659-f41a2db6c794', 'ben@example.com', NULL, 'Ben', NULL, 'UTC', '701e2535-05db-418c-988c-030d65de7d05', '{reply,check_in}', '2027-01-06 12:00:00.43092+00'),
	('dd3b398d-0418-42b4-8e50-f50ba11d7663', 'fay@example.com', NULL, 'Fay', NULL, 'UTC', NULL, '{}', '2027-01-06 12:00:00.740613+00'),
	('fe4ce3fa-241c-4549-9b77-ab3c2ba56656', 'eve@example.com', NULL, 'Eve', NULL, 'UTC', NULL, '{}', '2027-01-06 12:00:00.666235+00');

INSERT INTO public.vision_cards VALUES
	('99e577a0-8fac-4333-b4f3-3b50702a7733', 'A porch', '701e2535-05db-418c-988c-030d65de7d05', 'f3a2adc2-c966-447e-aebc-e426766fea71', '3d438a9e-76d8-4611-a659-f41a2db6c794', 33, '2027-01-08 11:30:00.553063+00');

INSERT INTO public.wish_items VALUES
	('A teapot', 'https://example.com/teapot', 39.90, false, '701e2535-05db-418c-988c-030d65de7d05', 'a2199785-1f02-4c19-a868-8f16323034fb', '012c815d-74d6-466a-98db-99a1eedc337c', 37, '2027-01-08 11:30:00.642742+00'),
	('A lie-in', NULL, NULL, true, '701e2535-05db-418c-988c-030d65de7d05', '52f2ec91-210f-4f76-99b5-e8e7137f60b0', '3d438a9e-76d8-4611-a659-f41a2db6c794', 38, '2027-01-08 11:30:00.654404+00'),
	('A kite', NULL, 25, false, '8c6915f1-ff89-4c50-9632-9a4c6d11641b', 'e42da573-92b4-4b93-94f2-9dbf6214db32', '45b33ef9-09ee-4ecb-b7f6-500370f2f671', 2, '2027-01-08 11:30:00.672283+00');

ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);

ALTER TABLE ONLY public.anniversaries
    ADD CONSTRAINT pk_anniversaries PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.answer_comments
    ADD CONSTRAINT pk_answer_comments PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.answer_reactions
    ADD CONSTRAINT pk_answer_reactions PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.answers
    ADD CONSTRAINT pk_answers PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.check_ins
    ADD CONSTRAINT pk_check_ins PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.contributions
    ADD CONSTRAINT pk_contributions PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.couples
    ADD CONSTRAINT pk_couples PRIMARY KEY (id);

ALTER TABLE ONLY public.custom_questions
    ADD CONSTRAINT pk_custom_questions PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.devices
    ADD CONSTRAINT pk_devices PRIMARY KEY (id);

ALTER TABLE ONLY public.email_codes
    ADD CONSTRAINT pk_email_codes PRIMARY KEY (email_hash);

ALTER TABLE ONLY public.funds
    ADD CONSTRAINT pk_funds PRIMARY KEY (couple_id);

ALTER TABLE ONLY public.gratitudes
    ADD CONSTRAINT pk_gratitudes PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT pk_idempotency_keys PRIMARY KEY (couple_id, request_digest);

ALTER TABLE ONLY public.invites
    ADD CONSTRAINT pk_invites PRIMARY KEY (code);

ALTER TABLE ONLY public.memories
    ADD CONSTRAINT pk_memories PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.photos
    ADD CONSTRAINT pk_photos PRIMARY KEY (key);

ALTER TABLE ONLY public.plans
    ADD CONSTRAINT pk_plans PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.question_reminders
    ADD CONSTRAINT pk_question_reminders PRIMARY KEY (couple_id, question_date, question_id, sender_id);

ALTER TABLE ONLY public.questions
    ADD CONSTRAINT pk_questions PRIMARY KEY (id);

ALTER TABLE ONLY public.rate_limit_attempts
    ADD CONSTRAINT pk_rate_limit_attempts PRIMARY KEY (id);

ALTER TABLE ONLY public.reflections
    ADD CONSTRAINT pk_reflections PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.signals
    ADD CONSTRAINT pk_signals PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.songs
    ADD CONSTRAINT pk_songs PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT pk_tombstones PRIMARY KEY (couple_id, collection, id, viewer_id);

ALTER TABLE ONLY public.user_sessions
    ADD CONSTRAINT pk_user_sessions PRIMARY KEY (id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT pk_users PRIMARY KEY (id);

ALTER TABLE ONLY public.vision_cards
    ADD CONSTRAINT pk_vision_cards PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.wish_items
    ADD CONSTRAINT pk_wish_items PRIMARY KEY (couple_id, id);

ALTER TABLE ONLY public.answer_reactions
    ADD CONSTRAINT uq_answer_reactions_couple_id_answer_id UNIQUE (couple_id, answer_id);

ALTER TABLE ONLY public.answers
    ADD CONSTRAINT uq_answers_couple_id_question_date_question_id_author_id UNIQUE (couple_id, question_date, question_id, author_id);

ALTER TABLE ONLY public.devices
    ADD CONSTRAINT uq_devices_push_token UNIQUE (push_token);

ALTER TABLE ONLY public.devices
    ADD CONSTRAINT uq_devices_session_id UNIQUE (session_id);

ALTER TABLE ONLY public.invites
    ADD CONSTRAINT uq_invites_creator_id UNIQUE (creator_id);

ALTER TABLE ONLY public.questions
    ADD CONSTRAINT uq_questions_day_index UNIQUE (day_index);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_email UNIQUE (email);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT uq_users_id_couple_id UNIQUE (id, couple_id);

CREATE INDEX ix_anniversaries_author_id ON public.anniversaries USING btree (author_id);

CREATE INDEX ix_anniversaries_couple_id_version ON public.anniversaries USING btree (couple_id, version);

CREATE INDEX ix_answer_comments_author_id ON public.answer_comments USING btree (author_id);

CREATE INDEX ix_answer_comments_couple_id_version ON public.answer_comments USING btree (couple_id, version);

CREATE INDEX ix_answer_reactions_author_id ON public.answer_reactions USING btree (author_id);

CREATE INDEX ix_answer_reactions_couple_id_version ON public.answer_reactions USING btree (couple_id, version);

CREATE INDEX ix_answers_author_id ON public.answers USING btree (author_id);

CREATE INDEX ix_answers_couple_id_version ON public.answers USING btree (couple_id, version);

CREATE INDEX ix_check_ins_author_id ON public.check_ins USING btree (author_id);

CREATE INDEX ix_check_ins_couple_id_version ON public.check_ins USING btree (couple_id, version);

CREATE INDEX ix_contributions_author_id ON public.contributions USING btree (author_id);

CREATE INDEX ix_contributions_couple_id_version ON public.contributions USING btree (couple_id, version);

CREATE INDEX ix_couples_creator_id ON public.couples USING btree (creator_id);

CREATE INDEX ix_couples_invitee_id ON public.couples USING btree (invitee_id);

CREATE INDEX ix_custom_questions_author_id ON public.custom_questions USING btree (author_id);

CREATE INDEX ix_custom_questions_couple_id_version ON public.custom_questions USING btree (couple_id, version);

CREATE INDEX ix_devices_user_id ON public.devices USING btree (user_id);

CREATE INDEX ix_gratitudes_author_id ON public.gratitudes USING btree (author_id);

CREATE INDEX ix_gratitudes_couple_id_version ON public.gratitudes USING btree (couple_id, version);

CREATE INDEX ix_memories_author_id ON public.memories USING btree (author_id);

CREATE INDEX ix_memories_couple_id_version ON public.memories USING btree (couple_id, version);

CREATE INDEX ix_memories_opens_at ON public.memories USING btree (opens_at) WHERE ((opens_at IS NOT NULL) AND (opened_at IS NULL));

CREATE INDEX ix_photos_couple_id ON public.photos USING btree (couple_id);

CREATE INDEX ix_photos_parent_id ON public.photos USING btree (parent_id);

CREATE INDEX ix_photos_uploader_id ON public.photos USING btree (uploader_id);

CREATE INDEX ix_plans_author_id ON public.plans USING btree (author_id);

CREATE INDEX ix_plans_couple_id_version ON public.plans USING btree (couple_id, version);

CREATE INDEX ix_question_reminders_sender_id ON public.question_reminders USING btree (sender_id);

CREATE INDEX ix_rate_limit_attempts_key_hash ON public.rate_limit_attempts USING btree (key_hash);

CREATE INDEX ix_reflections_author_id ON public.reflections USING btree (author_id);

CREATE INDEX ix_reflections_couple_id_version ON public.reflections USING btree (couple_id, version);

CREATE INDEX ix_signals_author_id ON public.signals USING btree (author_id);

CREATE INDEX ix_signals_couple_id_created_at ON public.signals USING btree (couple_id, created_at);

CREATE INDEX ix_signals_couple_id_version ON public.signals USING btree (couple_id, version);

CREATE INDEX ix_songs_author_id ON public.songs USING btree (author_id);

CREATE INDEX ix_songs_couple_id_version ON public.songs USING btree (couple_id, version);

CREATE INDEX ix_tombstones_couple_id_version ON public.tombstones USING btree (couple_id, version);

CREATE INDEX ix_tombstones_viewer_id ON public.tombstones USING btree (viewer_id);

CREATE INDEX ix_user_sessions_user_id ON public.user_sessions USING btree (user_id);

CREATE INDEX ix_users_couple_id ON public.users USING btree (couple_id);

CREATE INDEX ix_vision_cards_author_id ON public.vision_cards USING btree (author_id);

CREATE INDEX ix_vision_cards_couple_id_version ON public.vision_cards USING btree (couple_id, version);

CREATE INDEX ix_wish_items_author_id ON public.wish_items USING btree (author_id);

CREATE INDEX ix_wish_items_couple_id_version ON public.wish_items USING btree (couple_id, version);

ALTER TABLE ONLY public.anniversaries
    ADD CONSTRAINT fk_anniversaries_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.anniversaries
    ADD CONSTRAINT fk_anniversaries_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.answer_comments
    ADD CONSTRAINT fk_answer_comments_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.answer_comments
    ADD CONSTRAINT fk_answer_comments_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.answer_reactions
    ADD CONSTRAINT fk_answer_reactions_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.answer_reactions
    ADD CONSTRAINT fk_answer_reactions_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.answers
    ADD CONSTRAINT fk_answers_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.answers
    ADD CONSTRAINT fk_answers_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.check_ins
    ADD CONSTRAINT fk_check_ins_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.check_ins
    ADD CONSTRAINT fk_check_ins_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.contributions
    ADD CONSTRAINT fk_contributions_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.contributions
    ADD CONSTRAINT fk_contributions_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.couples
    ADD CONSTRAINT fk_couples_creator_id FOREIGN KEY (creator_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.couples
    ADD CONSTRAINT fk_couples_creator_id_active_id FOREIGN KEY (creator_id, active_id) REFERENCES public.users(id, couple_id) DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE ONLY public.couples
    ADD CONSTRAINT fk_couples_invitee_id FOREIGN KEY (invitee_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.couples
    ADD CONSTRAINT fk_couples_invitee_id_active_id FOREIGN KEY (invitee_id, active_id) REFERENCES public.users(id, couple_id) DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE ONLY public.custom_questions
    ADD CONSTRAINT fk_custom_questions_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.custom_questions
    ADD CONSTRAINT fk_custom_questions_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.devices
    ADD CONSTRAINT fk_devices_session_id FOREIGN KEY (session_id) REFERENCES public.user_sessions(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.devices
    ADD CONSTRAINT fk_devices_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.funds
    ADD CONSTRAINT fk_funds_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.gratitudes
    ADD CONSTRAINT fk_gratitudes_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.gratitudes
    ADD CONSTRAINT fk_gratitudes_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT fk_idempotency_keys_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.invites
    ADD CONSTRAINT fk_invites_creator_id FOREIGN KEY (creator_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.memories
    ADD CONSTRAINT fk_memories_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.memories
    ADD CONSTRAINT fk_memories_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.photos
    ADD CONSTRAINT fk_photos_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.photos
    ADD CONSTRAINT fk_photos_uploader_id FOREIGN KEY (uploader_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.plans
    ADD CONSTRAINT fk_plans_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.plans
    ADD CONSTRAINT fk_plans_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.question_reminders
    ADD CONSTRAINT fk_question_reminders_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.question_reminders
    ADD CONSTRAINT fk_question_reminders_sender_id FOREIGN KEY (sender_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.reflections
    ADD CONSTRAINT fk_reflections_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.reflections
    ADD CONSTRAINT fk_reflections_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.signals
    ADD CONSTRAINT fk_signals_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.signals
    ADD CONSTRAINT fk_signals_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.songs
    ADD CONSTRAINT fk_songs_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.songs
    ADD CONSTRAINT fk_songs_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT fk_tombstones_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT fk_tombstones_viewer_id FOREIGN KEY (viewer_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.user_sessions
    ADD CONSTRAINT fk_user_sessions_user_id FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.users
    ADD CONSTRAINT fk_users_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id);

ALTER TABLE ONLY public.vision_cards
    ADD CONSTRAINT fk_vision_cards_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.vision_cards
    ADD CONSTRAINT fk_vision_cards_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.wish_items
    ADD CONSTRAINT fk_wish_items_author_id FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.wish_items
    ADD CONSTRAINT fk_wish_items_couple_id FOREIGN KEY (couple_id) REFERENCES public.couples(id) ON DELETE CASCADE;
