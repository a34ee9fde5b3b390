/* The Blossom palette and type of LOOK.md. The fonts are inlined, so the page needs only photos/. */
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  src: url("data:font/woff2;base64,{{ encode_asset('fraunces-600.woff2') }}");
}
@font-face {
  font-family: Nunito;
  font-weight: 600;
  src: url("data:font/woff2;base64,{{ encode_asset('nunito-600.woff2') }}");
}
@font-face {
  font-family: Nunito;
  font-weight: 800;
  src: url("data:font/woff2;base64,{{ encode_asset('nunito-800.woff2') }}");
}

:root { color-scheme: light dark; --surface: light-dark(#ffffff, #23222e); --border: light-dark(#ede3e9, #353343); }
:root, .viewer { --tone: light-dark(#2c6aa3, #92c3ee); --tint: light-dark(#e6f1fb, #1f3145); }
.partner { --tone: light-dark(#b23a68, #f5a3c0); --tint: light-dark(#fde7ef, #40222f); }

* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; max-width: 42rem; margin: 0 auto; padding: 32px 16px; background: light-dark(#fff7f9, #17161f); color: light-dark(#2b3040, #f3f0f6); font: 600 1rem/1.45 Nunito, system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3 { font: 600 1.25rem/1.3 Fraunces, serif; }
h1 { font-size: 2.5rem; }
h2 { margin-top: 32px; padding: 16px 0 8px; font-size: 1.9rem; }

header { display: grid; gap: 8px; text-align: center; }
.cover { width: 100%; max-height: 22rem; border-radius: 18px; object-fit: cover; }
.avatar { width: 72px; height: 72px; border-radius: 50%; object-fit: cover; }
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px; margin-top: 24px; }
nav a { padding: 12px 16px; border: 1px solid var(--border); border-radius: 999px; background: var(--surface); color: var(--tone); font-size: 0.85rem; font-weight: 800; text-decoration: none; }
main { order: 1; }

article, .answer { display: grid; gap: 8px; }
article { margin-bottom: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); break-inside: avoid; }
.answer { gap: 4px; padding: 12px; border-radius: 14px; background: var(--tint); }
.child { padding-left: 12px; border-left: 2px solid var(--border); }
.text { white-space: pre-wrap; }
.details { color: light-dark(#62677a, #b0adc0); font-size: 0.85rem; }
.author { color: var(--tone); font-weight: 800; }
.badge { padding: 2px 8px; border-radius: 999px; background: var(--tint); color: var(--tone); font-weight: 800; }

/* The first photo is large, and the others follow it in rows. None is cropped. */
.photos { display: flex; flex-wrap: wrap; gap: 6px; }
.photos a:first-child { width: 100%; }
.photos img { display: block; max-width: 100%; max-height: 9rem; border-radius: 14px; }
.photos a:first-child img { max-height: 32rem; }
