import { Refusal } from '#core/refusal.js';
import { LINK_PATH } from '#core/signIn.js';
import { SHARED_KINDS } from './previews.js';

const config = { auth: 'none' };

const notPublished = () =>
  new Refusal(404, 'not_found', 'This server names no app for that kind of phone.');

/** The files by which iOS and Android let the installed app open this server's share links. */
export function appLinkRoutes(app, ctx) {
  app.get('/.well-known/apple-app-site-association', {
    config,
    schema: { summary: 'Which iOS app opens share links' },
    async handler() {
      const { appleAppId } = ctx.config.appLinks ?? {};
      if (!appleAppId) throw notPublished();
      const paths = [...SHARED_KINDS.map((kind) => `/${kind}/*`), LINK_PATH];
      const components = paths.map((path) => ({ '/': path }));
      return { applinks: { details: [{ appIDs: [appleAppId], components }] } };
    },
  });

  app.get('/.well-known/assetlinks.json', {
    config,
    schema: { summary: 'Which Android app opens share links' },
    async handler() {
      const { androidPackage, androidFingerprints } = ctx.config.appLinks ?? {};
      if (!androidPackage) throw notPublished();
      const target = {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidFingerprints,
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  });
}
