import sharp from 'sharp';

/** Runs in the page. The camera is a canvas, so everything after `getUserMedia` is the app's real code. */
export function installCamera(allowed) {
  // The blank page before the first navigation has no camera to replace.
  if (!navigator.mediaDevices) return;
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
  const camera = { allowed, picture: null, byPrompt: [], reactionMs: 0, streams: [] };
  window.testCamera = camera;

  camera.load = async (base64) => {
    const picture = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await picture.decode();
    return picture;
  };

  let followed = [];
  function readPrompts() {
    const prompts = [...document.querySelectorAll('[role=heading]')].map((heading) => heading.textContent);
    if (camera.reactionMs === 0) followed = prompts;
    else setTimeout(() => (followed = prompts), camera.reactionMs);
  }

  function paint() {
    readPrompts();
    const picture =
      camera.byPrompt.find(({ words }) => followed.some((prompt) => prompt.includes(words)))?.picture ??
      camera.picture;
    const context = canvas.getContext('2d');
    context.fillStyle = picture ? '#999' : '#000';
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (picture) context.drawImage(picture, 0, 0, canvas.width, canvas.height);
    // A real sensor never gives the same bytes twice, and the server refuses pictures that it has seen.
    for (let speck = 0; speck < 6; speck += 1) {
      context.fillStyle = `hsl(0 0% ${Math.random() * 100}%)`;
      context.fillRect(speck * 4, canvas.height - 4, 4, 4);
    }
  }

  camera.isOn = () => camera.streams.some((stream) => stream.active);
  setInterval(() => camera.isOn() && paint(), 80);

  navigator.mediaDevices.getUserMedia = async () => {
    if (!camera.allowed) throw new DOMException('Permission denied', 'NotAllowedError');
    paint();
    camera.streams.push(canvas.captureStream());
    return camera.streams.at(-1);
  };
}

const PROMPT_WORDS = { left: ' left', right: ' right' };

const encode = async (picture) =>
  (
    await sharp(picture)
      .resize(480, 640, { fit: 'contain', background: '#fff' })
      .png({ compressionLevel: 1 })
      .toBuffer()
  ).toString('base64');

/** What the page's camera sees. Pictures are image or SVG bytes. It sees black at first, and after a reload. */
export function cameraOf(page) {
  /** Shows `front`, and `left` or `right` for as long as a prompt asks for that turn, `reactionMs` behind. */
  async function follow({ front, ...turns }, { reactionMs = 0 } = {}) {
    const encoded = await Promise.all(
      Object.entries(turns).map(async ([pose, picture]) => [PROMPT_WORDS[pose], await encode(picture)]),
    );
    await page.evaluate(
      async ([still, turned, lateBy]) => {
        const camera = window.testCamera;
        camera.reactionMs = lateBy;
        camera.picture = still && (await camera.load(still));
        camera.byPrompt = await Promise.all(
          turned.map(async ([words, base64]) => ({ words, picture: await camera.load(base64) })),
        );
      },
      [front && (await encode(front)), encoded, reactionMs],
    );
  }

  return {
    follow,
    /** One still picture, or darkness for null. */
    show: (picture) => follow({ front: picture }),
    allow: (allowed = true) =>
      page.evaluate((value) => Object.assign(window.testCamera, { allowed: value }) && null, allowed),
    isOn: () => page.evaluate(() => window.testCamera.isOn()),
  };
}
