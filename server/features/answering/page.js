import { sendPage } from '#platform/http/pages.js';

const PAGE = `<style>
  h1 { margin: 12px 0 4px; line-height: 1.25 }
  p { margin: 0 } .facts { color: #B8A5C4 } h2 + p { margin-top: 4px }
  article { margin: 20px 0 12px } .good { color: #4ECDC4 } .open { color: #FFE66D }
  .fault { margin-top: 12px; color: #FF6B6B }
  button.other { background: none; border: 1px solid #ffffff59 }
  button:active, .pay:active { opacity: .7 }
  a { display: block; margin: 8px 0; line-height: 56px; text-align: center }
  a.pay { background: #9333EA; border-radius: 28px; color: #fff; font-weight: 700; text-decoration: none }
</style>
<p>{{groupName}}</p>
{{#lines}}<p class="facts">{{.}}</p>{{/lines}}
<article>
<small>{{#isSaved}}Saved for{{/isSaved}}{{^isSaved}}Answering as{{/isSaved}} {{personName}}</small>
<h2 class="{{tone}}">{{state}}</h2>
{{#note}}<p>{{.}}</p>{{/note}}
{{#refusal}}<p class="fault" role="alert">{{.}}</p>{{/refusal}}
</article>
{{#mustPay}}<a class="pay" href="{{appLink}}">Pay in the app</a>{{/mustPay}}
<form method="post">
{{#buttons}}<button name="answer" value="{{answer}}"{{^isMain}} class="other"{{/isMain}}>{{label}}</button>
{{/buttons}}
</form>
{{^mustPay}}<a href="{{appLink}}">Open the event</a>{{/mustPay}}`;

const FAULTS = {
  altered: {
    status: 404,
    title: 'This link does not work',
    text: 'It may have been cut short or changed. Open it again from the mail, or answer in the app.',
  },
  withdrawn: {
    status: 403,
    title: 'This link no longer works',
    text: 'Its date is gone, or is no longer open to the person that it was sent to.',
  },
  old: {
    status: 410,
    title: 'This link has expired',
    text: 'It was good until the start of its date. Use the links in a newer mail, or answer in the app.',
  },
};

export const sendInvitation = (reply, view) => sendPage(reply, PAGE, view);

export function sendFault(reply, fault) {
  const { status, ...view } = FAULTS[fault];
  return sendPage(reply.code(status), '<p>{{text}}</p><p><a href="/">Open the app</a></p>', view);
}
