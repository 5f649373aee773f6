// How badly the networks behave in one schedule, and a message's way through them.

/** Each schedule leaves some faults out altogether: with all of them at once, little would get far enough to race. */
export function createWeather({ random, timeline }) {
  const rate = (highest) => random.pick([0, highest / 3, highest]);
  const link = () => ({ lost: rate(0.15), answerLost: rate(0.3), doubled: rate(0.2), late: rate(0.15) });
  const rates = { phone: link(), school: link(), database: { late: rate(0.015), lost: rate(0.015) } };

  const weather = {
    calm: false,
    /** When the last of the storm's late messages arrives. */
    clearsAtMs: 0,
    strikes: (name, fault) => !weather.calm && random.chance(rates[name][fault]),

    /** A late one may outlast a deadline, a time-out and a lease. */
    async delay(name, extraMs = 0) {
      const usualMs = name === 'database' ? 60 : 400;
      const longestMs = weather.strikes(name, 'late') ? random.pick([6_000, 45_000]) : usualMs;
      const ms = extraMs + random.next() * longestMs;
      if (!weather.calm) weather.clearsAtMs = Math.max(weather.clearsAtMs, timeline.elapsedMs() + ms);
      await timeline.sleep(ms);
    },

    /** Takes a request to `arrive`, even if its sender has given up or died, and brings the answer back. */
    async carry(name, label, arrive) {
      function mayLose(fault, what) {
        if (!weather.strikes(name, fault)) return;
        timeline.tell(`${label}: the ${what} is lost`);
        throw new Error('The connection was cut.');
      }

      if (weather.strikes(name, 'doubled')) {
        timeline.tell(`${label}: the request is doubled`);
        Promise.allSettled([weather.delay(name, random.pick([0, 30_000]) * random.next()).then(arrive)]);
      }
      await weather.delay(name);
      mayLose('lost', 'request');
      const answer = await arrive();
      await weather.delay(name);
      mayLose('answerLost', 'answer');
      return answer;
    },
  };
  return weather;
}
