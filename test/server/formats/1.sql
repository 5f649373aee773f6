-- The server's database in format 1, from pg_dump --inserts, with four changes pending. All data is invented.
-- Never edit it: each later migration must carry this very file forward.
CREATE TABLE public.changes (
    id text NOT NULL,
    arrival bigint NOT NULL,
    place integer NOT NULL,
    teacher_id text NOT NULL,
    class_id text NOT NULL,
    kind text NOT NULL,
    key text NOT NULL,
    based_on jsonb NOT NULL,
    data jsonb,
    size integer NOT NULL,
    fingerprint text NOT NULL,
    status text NOT NULL,
    rejection jsonb,
    expected_version bigint,
    failures integer DEFAULT 0 NOT NULL,
    retry_at timestamp with time zone NOT NULL,
    received_at timestamp with time zone DEFAULT CURRENT_TIMESTAMP NOT NULL,
    CONSTRAINT changes_status_check CHECK ((status = ANY (ARRAY['unconfirmed'::text, 'queued'::text, 'ok'::text, 'rejected'::text, 'conflict'::text])))
);
COMMENT ON COLUMN public.changes.arrival IS 'The request that brought it.';
COMMENT ON COLUMN public.changes.place IS 'Its place in that request.';
COMMENT ON COLUMN public.changes.data IS 'Cleared at its verdict.';
COMMENT ON COLUMN public.changes.expected_version IS 'Set before the first call: marks the change as sent.';
CREATE SEQUENCE public.arrivals
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.arrivals OWNED BY public.changes.arrival;
CREATE TABLE public.classes (
    id text NOT NULL,
    epoch text DEFAULT "right"((gen_random_uuid())::text, 12) NOT NULL,
    "position" integer DEFAULT 0 NOT NULL,
    import_cursor jsonb,
    imported_at timestamp with time zone,
    lease_holder uuid,
    lease_until timestamp with time zone DEFAULT '1970-01-01 00:00:00+00'::timestamp with time zone NOT NULL
);
COMMENT ON COLUMN public.classes.imported_at IS 'Null until the copy has caught up with the school system.';
CREATE TABLE public.knex_migrations (
    id integer NOT NULL,
    name character varying(255),
    batch integer,
    migration_time timestamp with time zone
);
CREATE SEQUENCE public.knex_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.knex_migrations_id_seq OWNED BY public.knex_migrations.id;
CREATE TABLE public.knex_migrations_lock (
    index integer NOT NULL,
    is_locked integer
);
CREATE SEQUENCE public.knex_migrations_lock_index_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.knex_migrations_lock_index_seq OWNED BY public.knex_migrations_lock.index;
CREATE TABLE public.records (
    class_id text NOT NULL,
    kind text NOT NULL,
    key text NOT NULL,
    rev text NOT NULL,
    version bigint NOT NULL,
    data jsonb,
    size integer NOT NULL,
    remote_id text,
    "position" integer NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
COMMENT ON COLUMN public.records.size IS 'Length of the data as JSON, for cutting pages.';
CREATE TABLE public.reference_copies (
    teacher_id text NOT NULL,
    tag text NOT NULL,
    class_ids text[] NOT NULL,
    classrooms bytea[] NOT NULL,
    document text NOT NULL,
    school_etag text,
    school_digest text NOT NULL,
    checked_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    teacher_id text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_tries (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
ALTER TABLE ONLY public.knex_migrations ALTER COLUMN id SET DEFAULT nextval('public.knex_migrations_id_seq'::regclass);
ALTER TABLE ONLY public.knex_migrations_lock ALTER COLUMN index SET DEFAULT nextval('public.knex_migrations_lock_index_seq'::regclass);
INSERT INTO public.changes VALUES ('f177b191-a58c-4cc2-a20b-8ffa4f059c63', 1, 0, 't1', 'c1', 'lesson', '2027-03-10/1', '[]', '{"date": "2027-03-10", "slot": 1, "marks": {"s1": "present", "s2": "present", "s3": "present"}, "content": "Frações"}', 289, 'MaT_wPWGTuonSkOFj70KarYUCdiZCeBptp4bn6NIkkE', 'queued', NULL, 0, 1, '1970-01-01 00:00:00+00', '2027-01-07 20:16:56.79261+00');
INSERT INTO public.changes VALUES ('6c4b5e08-8d98-4bf8-98d4-f5e6cc2e7310', 2, 0, 't1', 'c1', 'lesson', '2027-03-10/1', '["f177b191-a58c-4cc2-a20b-8ffa4f059c63"]', '{"date": "2027-03-10", "slot": 1, "marks": {"s1": "present", "s2": "present", "s3": "present"}, "content": "Frações equivalentes"}', 340, 'ZZ3PUv3PNUff5htJQJesSZj6MxSMUcQtFwYnE0rGAYM', 'queued', NULL, NULL, 0, '1970-01-01 00:00:00+00', '2027-01-07 20:16:56.879284+00');
INSERT INTO public.changes VALUES ('e9c82e7a-d966-4a98-ae90-019c3a72e077', 2, 1, 't1', 'c1', 'assessment', '00000000-0000-4000-8000-000000000001', '[]', '{"id": "00000000-0000-4000-8000-000000000001", "date": "2027-03-10", "title": "Prova 1", "weight": null, "periodId": "p1", "instrument": "Prova", "description": ""}', 363, 'r7XCzfyxXnQ4ZM8VMjuSP2MLLpC2eeg4gBNfA9-4FtI', 'queued', NULL, NULL, 0, '1970-01-01 00:00:00+00', '2027-01-07 20:16:56.879284+00');
INSERT INTO public.changes VALUES ('35cee61d-5c7f-4e98-babd-18b1c74f4c8b', 2, 2, 't1', 'c1', 'result', '00000000-0000-4000-8000-000000000001/s1', '[]', '{"text": null, "concept": null, "numeric": 7.5, "studentId": "s1", "assessmentId": "00000000-0000-4000-8000-000000000001"}', 324, '9L_ar1hVyHtHXXK4ytK3h05Vz--5GkJYXURe64k5RSo', 'queued', NULL, NULL, 0, '1970-01-01 00:00:00+00', '2027-01-07 20:16:56.879284+00');
INSERT INTO public.classes VALUES ('c1', '52c4c56d5f7a', 1, '"1"', '1970-01-01 00:00:00+00', 'da99c8d3-77fc-4e41-8dc3-3d092e15878f', '1970-01-01 00:00:00+00');
INSERT INTO public.knex_migrations VALUES (1, '001_initial.js', 1, '2027-01-07 20:16:56.473+00');
INSERT INTO public.knex_migrations_lock VALUES (1, 0);
INSERT INTO public.records VALUES ('c1', 'lesson', '2027-03-09/2', '9V06oaD1', 1, '{"date": "2027-03-09", "slot": 2, "marks": {"s1": "present", "s2": "present", "s3": "present"}, "content": "Aula 1"}', 104, 'R1', 1, '2027-01-07 20:16:56.753491+00');
INSERT INTO public.reference_copies VALUES ('t1', '"l_jzYzs6vLWEpml18QnVLA"', '{c1}', '{"\\x789cb599cd6edb4614855f459835654873193be12e4d1a20401d048911b428bc1893e3781afe0833433741e087c90374955d97f58b15236a643508c403e4145e58a22eefb922a983f3e17e56ae5195aad7aa50a1be1986f6657a3fbd4c07a335f58df5dba3311de84d6755a52e46df99c57a950ebdf7a649c7d6fffcbd30fd905addb8eba82ad50dbe77fd7b55a87ae836436ffbb8edb47ff7a0fb9b355e557aa54f0b6542b02174b68f6fc6d66ecff0636b970763aaeaf334fac3a8bbc97e3e497fe7278b67c347d7de98c53beb1babee0e66d89ffc9f3976e79f9b68bbfb2fd1d526cd3d7aefeab11dbb9f4c481fa77f8bc62eec47db6ddaed97fde0da36a8eaf7cbbb623be7befdc3d0d783ef54a5fab1b3ded5aa509deb55b52a54673eaa6abd2a548876a3aad5c9ba501b13c2b9f11f54759a86ee6bbb89dbfe85727d887e4c57261d50affd709ba6bcf0e6cab437699ab7b673fdfd17efd29ba7d1ddbac6a471bb85195ba32e0bf5a775ef6fa26d54756dda60a7e1d26795eaace955a1fe184374d7ce36cf86b18fe16978ed6dd85eb7e8475b286febe1d6fa4fbb0e7769fab1d90d95ef4bfada756b4278b97fc2fcd0b6afc6eeca7a55adf717fc17e35d0866f1c27a6fbc5bfc6a6e9df5e9c20eb533edab6d553fb66d9231710caa52a68eeed6aa62f7e2851fd2e54d4fcf72ad97ebd5fe938b613af7aec873e9e373e987b96cbcffab7666f13afd04ea61f1c65d59e787ff6d32393e99ec277be7e2fd577f30d933e36f77f79f3ada65a136d6bba139b8b19befdcd8dd5cc900a2779d0dd1279d108d8fcf4db4dfcad8be79387cb65c95cbd51355a8c137bb47a36e8770f0844e8facaad669a2c67c0ae92776d0b1fafced44cd77545d78bb358be7e6537e92433ba4875617aa3557b63db8643e5ea42fb2fb59effbac01ad35494b035a9aa425809690b44a40ab24693d02b41e91b44e01ad5392d619a07546d27a0c683d26693d01b49e70b434e01b9ae41b1af00d4df20d0df88626f986067c43937c4303bea149bea101dfd024dfd0806f68926f68c03734c93734e01b9ae41b1af00d4df20d017c4348be21806fc88ffbc6d972b55eae8e6be51a8ed6718fca351cade31e956b385ac73d2ad770b48e7b54aee1681df7a85cc3d13aee51b986a375dca3720d47ebb847e51a8ad60c13e51a8e16e01b04269afa00be4160a2a90fe01b04269afa00be4160a2a90fe01b04269afa00be4160a2a90fe01b04269afa00be4160a2a90fe01b0426daf69961a25cc3d1027c83c044531fc037084c34f5017c83c044531fc037084c34f5017c83c044531fc037084c34f5017c83c044531fc037084c34f5017c83c044db3e334c946b385a806f709848034ca4494ca40126d22426d2001369121369808934898934c0449ac4441a60224d62220d3091263191069848939848034ca4494c34bb27ca351c2dc037384c34bb27ca351c2dc037384c34bb27ca351c2dc037384c34bb27ca351c2dc037384c34bb27ca351c2dc037384c34bb27ca351c2dc037384c34bb27ca351c2dc037384c34bb27ca351c2dc037384c34bb27ca351c2dc037384c34bb27ca35042d01f2bc90f2bc00795e48795e803c2fa43c2f409e17529e1720cf0b29cf0b90e78594e705c8f342caf302e47921e57901f2bc90f2bc00795e48795e803c2fa43c2f409e17529e1720cf0b29cf0b90e78594e705c8f342caf302e47921e57901f2bc90f2bc00795e48795e803c2fa43c2f409e17529e1720cf0b29cf0b90e78594e705c8f342caf302e47921e57901f2bc90f2bc00795e48795e803c2fa43c2f409e175a9e9fdf710869c721c08e43483b0e01761c42da719400139524262a01262a494c54024c549298a80498a82431510930514962a21260a292c44425c0442589894a80894a1213950013953fc8447777ff020f07a40d"}', '{"schools":[{"id":"school1","name":"E.E.E.M. Coxilha Verde"}],"components":[{"id":"component1","name":"Matemática","curriculumBase":"Base de exemplo","skills":[]}],"rules":[{"id":"rule-c1","form":"numeric","min":0,"max":10,"step":0.1,"passMark":6,"concepts":[],"instruments":["Prova","Trabalho","Seminário","Atividade em aula"],"weighted":false,"formula":"mean","justifiedCountsAsPresent":true,"recovery":false}],"classes":[{"id":"c1","schoolId":"school1","teacherId":"t1","name":"Turma 101","grade":"1º ano","shift":"morning","componentId":"component1","schoolYear":2026,"assessmentRuleId":"rule-c1"}],"students":[{"id":"s1","classId":"c1","rollNumber":1,"name":"Larissa Ferrari Xavier","socialName":null,"status":"active","activeFrom":"2026-12-10","activeTo":null},{"id":"s2","classId":"c1","rollNumber":2,"name":"Letícia Pacheco Ribeiro","socialName":null,"status":"active","activeFrom":"2026-12-10","activeTo":null},{"id":"s3","classId":"c1","rollNumber":3,"name":"Vitória Pacheco Carvalho","socialName":null,"status":"active","activeFrom":"2026-12-10","activeTo":null}],"periods":[{"id":"p1","classId":"c1","name":"1º trimestre","startDate":"2026-12-10","endDate":"2027-04-09","order":1,"closed":false,"weight":1}],"calendarDays":[{"classId":"c1","date":"2026-12-10","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-11","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-12","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-13","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-14","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-15","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-16","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-17","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-18","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-19","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-20","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-21","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-22","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-23","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-24","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-25","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-26","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-27","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-28","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-29","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-30","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-31","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-01","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-02","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-03","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-04","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-05","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-06","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-07","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-08","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-09","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-10","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-11","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-12","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-13","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-14","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-15","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-16","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-17","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-18","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-19","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-20","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-21","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-22","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-23","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-24","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-25","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-26","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-27","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-28","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-29","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-30","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-31","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-01","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-02","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-03","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-04","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-05","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-06","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-07","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-08","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-09","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-10","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-11","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-12","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-13","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-14","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-15","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-16","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-17","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-18","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-19","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-20","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-21","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-22","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-23","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-24","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-25","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-26","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-27","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-28","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-01","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-02","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-03","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-04","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-05","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-06","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-07","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-08","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-09","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-10","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-11","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-12","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-13","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-14","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-15","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-16","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-17","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-18","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-19","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-20","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-21","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-22","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-23","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-24","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-25","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-26","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-27","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-28","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-29","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-30","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-31","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-01","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-02","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-03","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-04","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-05","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-06","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-07","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-08","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-09","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]}]}', '"y905mOlfEKZLlXMTqP1yeF06EY4"', 'F281XVN084Q9_fkJn2oZtplvA6OYDH8Z0mTOip1LIXI', '1970-01-01 00:00:00+00');
INSERT INTO public.sessions VALUES ('nxRI0jDpVTEn7NaQIxP_LEbdejZ4Y9A8DAxfxAGbhNs', 't1', '2027-04-09 14:00:00+00');
SELECT pg_catalog.setval('public.arrivals', 2, true);
SELECT pg_catalog.setval('public.knex_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.knex_migrations_lock_index_seq', 1, true);
ALTER TABLE ONLY public.changes
    ADD CONSTRAINT changes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.classes
    ADD CONSTRAINT classes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.knex_migrations_lock
    ADD CONSTRAINT knex_migrations_lock_pkey PRIMARY KEY (index);
ALTER TABLE ONLY public.knex_migrations
    ADD CONSTRAINT knex_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_pkey PRIMARY KEY (class_id, kind, key);
ALTER TABLE ONLY public.reference_copies
    ADD CONSTRAINT reference_copies_pkey PRIMARY KEY (teacher_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_tries
    ADD CONSTRAINT sign_in_tries_pkey PRIMARY KEY (key);
CREATE INDEX changes_not_assigned ON public.changes USING btree (teacher_id) WHERE ((rejection ->> 'code'::text) = 'classNotAssigned'::text);
CREATE INDEX changes_queued ON public.changes USING btree (class_id) WHERE (status = 'queued'::text);
CREATE INDEX changes_unconfirmed ON public.changes USING btree (teacher_id) WHERE (status = 'unconfirmed'::text);
CREATE INDEX records_class_id_position_index ON public.records USING btree (class_id, "position");
CREATE INDEX sessions_expires_at_index ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_teacher_id_index ON public.sessions USING btree (teacher_id);
