import Mustache from 'mustache';
import { PAGE_SCRIPT } from './pageScript.js';

// Sizes and colours are those of the app's screens, which take the summary's place without a jump.
const STYLE = `<style>
#summary { position: fixed; inset: 0; background: #17121B; color: #fff; overflow-wrap: anywhere }
#summary ~ #root { visibility: hidden }
#summary * { box-sizing: border-box; margin: 0 }
#summary main { display: flex; flex-direction: column; max-width: 560px; height: 100%; margin: auto;
  padding: env(safe-area-inset-top) 0 env(safe-area-inset-bottom); background: #201925;
  font: 14px/20px Montserrat-Regular, system-ui }
#summary .demo { padding: 3px; background: #351C3C; color: #B8A5C4; text-align: center;
  font: 11px/15px Montserrat-SemiBold, system-ui }
#summary header { flex: none; padding: 0 72px; font: 24px/60px Montserrat-Bold, system-ui; height: 60px; white-space: nowrap }
#summary article { flex: 1; display: grid; align-content: start; gap: 16px; padding: 20px; overflow: auto }
#summary h1 { font: 24px/30px Montserrat-Bold, system-ui }
#summary b { display: block; font: 16px/22px Montserrat-SemiBold, system-ui; color: #fff }
#summary p { color: #B8A5C4 }
#summary .accent { color: #DD74F1; font: 14px/19px Montserrat-SemiBold, system-ui }
#summary .group { display: grid; gap: 12px }
#summary .cover { height: 160px; border-radius: 20px; background: linear-gradient(135deg, #B954EC40, #9333EA66) }
#summary .facts { display: grid; gap: 8px; padding: 12px; border: 1px solid #B954EC38; border-radius: 20px; background: #B954EC1A }
#summary .facts div { display: flex; align-items: center; gap: 12px }
#summary .facts .place { min-height: 44px; padding-right: 32px }
#summary .tags { min-height: 23px }
#summary .tags span { display: inline-block; vertical-align: top; padding: 4px 8px; border-radius: 8px; background: #DD74F11F;
  color: #DD74F1; font: 11px/15px Montserrat-Bold, system-ui; letter-spacing: 0.5px; text-transform: uppercase }
#summary .host { display: flex; gap: 12px }
#summary .host::before { content: ''; flex: none; width: 44px; height: 44px; border-radius: 50%; background: #DD74F126 }
#summary .host p { margin-top: 3.5px }
#summary svg { flex: none; width: 40px; height: 40px; padding: 10px; border-radius: 50%; background: #DD74F126;
  fill: none; stroke: #DD74F1; stroke-width: 2; stroke-linecap: round }
#summary footer { padding: 12px 20px; border-top: 1px solid #B954EC38 }
#summary button { display: block; width: 100%; min-height: 56px; border: 0; border-radius: 28px; cursor: pointer;
  background: #9333EA; color: #fff; box-shadow: 0 4px 14px #9333EA59; font: 16px/22px Montserrat-SemiBold, system-ui }
#summary button:active { opacity: 0.65 }
</style>`;

const CALENDAR =
  '<rect x="3" y="4" width="18" height="18" rx="2"/><path d="M8 2v4m8-4v4M3 10h18"/>';
const PIN =
  '<path d="M12 22S4 16 4 10a8 8 0 0 1 16 0c0 6-8 12-8 12"/><circle cx="12" cy="10" r="3"/>';
const icon = (shapes) => `<svg viewBox="0 0 24 24" aria-hidden="true">${shapes}</svg>`;

const OF_GROUP = `<div class="group"><div class="cover"></div><h1>{{title}}</h1><p>{{groupLine}}</p></div>`;

const OF_ITEM = `<h1>{{title}}</h1>
{{#hasFacts}}<div class="facts">
  {{#day}}<div>${icon(CALENDAR)}<p><b>{{day}}</b>{{time}}</p></div>{{/day}}
  {{#where}}<div class="place">${icon(PIN)}<b>{{where}}</b></div>{{/where}}
</div>{{/hasFacts}}
<div class="tags">{{#spots}}<span>{{spots}}</span>{{/spots}}</div>
<div class="host"><p class="accent">{{groupName}}</p></div>`;

const BODY = `{{#title}}${STYLE}<div id="summary"><main>
{{#isDemo}}<p class="demo">Demo · payments and emails are not real</p>{{/isDemo}}
<header>{{#isInvite}}You’re invited{{/isInvite}}</header>
<article>{{> content}}</article>
{{#action}}<footer><button name="{{name}}" data-mine="{{mine}}">{{label}}</button></footer>{{/action}}
</main></div>{{/title}}
<script data-path="{{path}}">{{{script}}}</script>`;

/** What a share link shows before the app has come, and the script that keeps a tap on it. */
export function pageBody({ mode }, { kind, key, preview }) {
  const { when, where, groupFacts } = preview ?? {};
  const [day, time] = when?.split(', ') ?? [];
  const view = {
    ...preview,
    day,
    time,
    hasFacts: Boolean(when || where),
    groupLine: groupFacts?.join(' · '),
    isDemo: mode === 'demo',
    path: `/${kind}s/${encodeURIComponent(key)}`,
    script: PAGE_SCRIPT,
  };
  return Mustache.render(BODY, view, { content: groupFacts ? OF_GROUP : OF_ITEM });
}
