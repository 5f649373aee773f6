// School systems that each break one clause of the contract: the stand-in, behind a proxy that tampers with it.
import { once } from 'node:events';
import express from 'express';

const onReply = (ending, change) => async (request, forward) => {
  const reply = await forward(request);
  if (request.path.endsWith(ending) && reply.status === 200) change(reply.json, reply);
  return reply;
};

const onWrites = (change) => (request, forward, school) => {
  request.body?.writes?.forEach((write) => change(write, school));
  return forward(request);
};

/** For each fault: what the report must say, and the tampering. */
export const FAULTS = {
  'ignores the key': [
    /wrong key\n.*verify answered 200, not 401/,
    (request, forward, school) => forward({ ...request, authorization: `Bearer ${school.key}` }),
  ],
  'answers 401 to a wrong password': [
    /gives null\n.*answered 401, not 200/,
    onReply('/verify', (json, reply) => (reply.status = json.teacher ? 200 : 401)),
  ],
  'writes dates day first': [
    /students\[1\]\.activeFrom/,
    onReply('/reference', (json) => (json.students[1].activeFrom = '01/03/2027')),
  ],
  'leaves out a rule that a class names': [
    /classes\[0\]\.assessmentRuleId: Not among the rules/,
    onReply('/reference', (json) => (json.rules = [])),
  ],
  'never reaches the last page': [
    /says "more" but gives the same cursor/,
    onReply('/changes', (json) => (json.classes[0].more = true)),
  ],
  'ignores the cursor': [
    /brings nothing more\n\d+ records came again/,
    onReply('/changes', (json) => (json.classes[0].cursor = '0')),
  ],
  'forgets deletions': [
    /leaves out the deletion/,
    onReply('/changes', ({ classes: [page] }) => (page.records = page.records.filter(({ data }) => data))),
  ],
  'lets the last write win': [
    /repeated write is stale.*\nExpected stale, but got ok/,
    onWrites((write, school) => (write.expectedVersion = school.record(write)?.version ?? 0)),
  ],
  'lets anyone write': [
    /unassigned teacher.*\nExpected refused, but got ok/,
    onWrites((write) => (write.teacherId = 't1')),
  ],
  'checks the teacher before the version': [
    /before any other rule\nExpected stale, but got refused/,
    onWrites((write, school) => {
      if (write.teacherId !== 't1') write.expectedVersion = school.record(write)?.version ?? 0;
    }),
  ],
  'cuts long text': [
    /A lesson comes back unaltered\n.*: content\./,
    onWrites(({ data }) => data?.content && (data.content = data.content.slice(0, 255))),
  ],
  'drops fields that it does not know': [
    /other data than was written: addedLater/,
    onWrites(({ data }) => delete data?.addedLater),
  ],
  'stores grades as text': [
    /A result comes back unaltered\n.*: numeric\./,
    onWrites(({ kind, data }) => kind === 'result' && data && (data.numeric = data.numeric.toFixed(1))),
  ],
  'answers out of order': [
    /applied in order.*\nExpected refused, ok, stale, ok/,
    onReply('/records', (json) => json.outcomes.reverse()),
  ],
  'answers only the first write': [
    /4 writes got 1 outcomes/,
    onReply('/records', (json) => json.outcomes.splice(1)),
  ],
  'answers 409 to a stale write': [
    /POST \/records answered 409, not 200/,
    onReply('/records', (json, reply) => (reply.status = json.outcomes[0]?.status === 'stale' ? 409 : 200)),
  ],
};

export async function startTamperingProxy(school, tamper) {
  async function forward({ method, path, authorization, body }) {
    const headers = { authorization, 'content-type': 'application/json' };
    const response = await fetch(school.url + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, json: await response.json() };
  }

  const server = express()
    .use(express.json(), async ({ method, path, headers: { authorization }, body }, response) => {
      const { status, json } = await tamper({ method, path, authorization, body }, forward, school);
      response.status(status).json(json);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => once(server.close(), 'close') };
}
