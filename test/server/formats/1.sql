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
INSERT INTO public.reference_copies VALUES ('t1', '"l_jzYzs6vLWEpml18QnVLA"', '{c1}', '{"\\x789cb595c16e133110865f65e57352c5334b4b73830252255a55a54220c4c1dd751b53ef3ab2bda1a8cac3f0009cb871a42fc6384993bf087102e510cfecdafef6ffbcc99d72ad9aaa46ab914acd2c047f5ceaf5b034b335cdccc6553797466f3a2be38b2176a6d293d2ba8ea62d3dfdf34765fa50969ab9ab2c9d2ec4def5d7d26942370fbdedf36aa56db5dbf7bd35514d6942fb236552b2297572fd7cf0763523ca600c986a7ab746dfa16ec85eee95cfc95e75146e9d9f99eaad8d82b70486ede4471c9bf92726dbeefe6b768d29dc438cae19fcd03d37a95c2e5f556b2b7b6bbbb95f3dec8df33ea9e9878fb247e1dc2ebf83be0ab193463f7456969346e77a359dc8b7b955532d8394ed5c3a7b7aa4e6f2fc2726dea8e97e81ee1b3bcfabf547caf529c7a124531aea2c8645a1bc88e6d2f859a1796365e9fbafd195e259760bd79a82db5566f046c91a9fadbb9e652b8057c627bb862bd7c49735bd4cfb34a4ecae9c6d8fc2203b3d4b67d1a6556eb2b94c88b6090b1bbf6c565816faa1dd403d78298fdd787994e3ed098bc1fbd3a1bbb4625a6f037f6da24bc954af6c8c32acde9985933b64d1d038e34f5777f583f7651b9307d94499469eccca3debc1ab184abce5f48c358df5647be522ace72e470f5cf4772eda71d97cff4d08aab3f20a34a13a7797d6c5f0dfc8f8ef64bc257bebf2fdf7086447262e36feff299a9c96b91cd8d082d8f91fc46eb8ca0f408eaeb37248cb3eb273cc2fe47dfa7d1bdbb7bbf6c178528f2787d20ef2a2ae8f46e3438213ba3eb272a510b532333dfff2c68772deee149537e1d1f2db42634158301635164fb0d8c7e2008ba7581c424148404840484048404840484048404840484048c048c01b0249598f278f0ac282b1a8b17882c53e1607583cc5e2108a0725eb020934126824d048a09140238146028d041a09080908090809080908090809080908090809080918094009a1124225844a0895102a215442a8845009a1124225844a0895102a215442a8845009a1124225844a0895102a215442a8845009a1124225844a08953066cd983563d68c593366cd983563d68c593366cd983563d68c593366cd983563d68c593366cd983563d68c593366cd983563d68c593366cd983563d6fc386b4202460238fe352aa951498d4a6a5452a3921a95d4a8a44625abff978fcbe52fb2adab21"}', '{"schools":[{"id":"school1","name":"E.E.E.M. Coxilha Verde"}],"components":[{"id":"component1","name":"Matemática","curriculumBase":"Base de exemplo","skills":[]}],"rules":[{"id":"rule-c1","form":"numeric","min":0,"max":10,"step":0.1,"passMark":6,"concepts":[],"instruments":["Prova","Trabalho","Seminário","Atividade em aula"],"weighted":false,"formula":"mean","justifiedCountsAsPresent":true,"recovery":false}],"classes":[{"id":"c1","schoolId":"school1","teacherId":"t1","name":"Turma 101","grade":"1º ano","shift":"morning","componentId":"component1","schoolYear":2026,"assessmentRuleId":"rule-c1"}],"students":[{"id":"s1","classId":"c1","rollNumber":1,"name":"Larissa Ferrari Xavier","socialName":null,"status":"active","activeFrom":"2026-12-10","activeTo":null},{"id":"s2","classId":"c1","rollNumber":2,"name":"Letícia Pacheco Ribeiro","socialName":null,"status":"active","activeFrom":"2026-12-10","activeTo":null},{"id":"s3","classId":"c1","rollNumber":3,"name":"Vitória Pacheco Carvalho","socialName":null,"status":"active","activeFrom":"2026-12-10","activeTo":null}],"periods":[{"id":"p1","classId":"c1","name":"1º trimestre","startDate":"2026-12-10","endDate":"2027-04-09","order":1,"closed":false,"weight":1}],"calendarDays":[{"classId":"c1","date":"2026-12-10","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-11","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-12","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-13","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-14","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-15","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-16","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-17","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-18","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-19","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-20","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-21","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-22","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-23","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-24","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-25","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-26","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-27","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-28","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-29","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-30","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2026-12-31","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-01","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-02","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-03","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-04","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-05","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-06","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-07","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-08","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-09","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-10","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-11","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-12","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-13","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-14","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-15","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-16","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-17","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-18","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-19","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-20","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-21","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-22","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-23","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-24","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-25","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-26","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-27","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-28","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-29","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-30","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-01-31","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-01","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-02","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-03","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-04","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-05","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-06","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-07","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-08","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-09","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-10","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-11","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-12","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-13","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-14","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-15","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-16","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-17","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-18","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-19","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-20","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-21","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-22","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-23","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-24","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-25","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-26","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-27","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-02-28","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-01","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-02","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-03","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-04","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-05","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-06","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-07","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-08","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-09","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-10","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-11","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-12","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-13","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-14","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-15","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-16","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-17","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-18","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-19","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-20","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-21","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-22","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-23","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-24","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-25","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-26","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-27","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-28","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-29","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-30","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-03-31","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-01","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-02","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-03","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-04","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-05","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-06","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-07","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-08","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]},{"classId":"c1","date":"2027-04-09","isSchoolDay":true,"slots":2,"label":null,"startTimes":[]}]}', '"y905mOlfEKZLlXMTqP1yeF06EY4"', 'F281XVN084Q9_fkJn2oZtplvA6OYDH8Z0mTOip1LIXI', '1970-01-01 00:00:00+00');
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
