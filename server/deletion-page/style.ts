/** The colours are those of src/theme/colors.ts. */
export const STYLE = `
  :root {
    color-scheme: light dark;
    --background: #f2f2f7; --surface: #fff; --inset: #f5f5f8; --border: #8e8e93;
    --separator: #d9d9de; --text: #000; --secondary: #6c6c70;
    --accent: #0066dd; --accent-fill: #0066dd; --destructive: #d70015; --success: #1f8a3b;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #000; --surface: #1c1c1e; --inset: #141416; --border: #6c6c70;
      --separator: #38383a; --text: #fff; --secondary: #98989f;
      --accent: #52a8ff; --accent-fill: #0a6fe0; --destructive: #ff453a; --success: #30d158;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    max-width: 30rem; margin: 0 auto; padding: clamp(1.5rem, 6vw, 4.5rem) 1.25rem 3rem;
    background: var(--background); color: var(--text); overflow-wrap: anywhere;
    font: 1.0625rem/1.4 -apple-system, Inter, Roboto, 'Segoe UI', Arial, sans-serif;
  }
  header { display: flex; align-items: center; gap: 0.625rem; margin-bottom: 2rem; font-weight: 600; }
  header img { border-radius: 0.5rem; box-shadow: 0 0 0 1px var(--separator); }
  main { display: grid; gap: 1.25rem; }
  h1 { margin-bottom: 0.5rem; font-size: 2rem; line-height: 1.15; letter-spacing: -0.02em; }
  p, dd { color: var(--secondary); }
  strong, dt, label { color: var(--text); font-weight: 600; }
  dl, form { padding: 1.25rem; border-radius: 1rem; background: var(--surface); }
  dt { display: flex; align-items: center; gap: 0.5rem; }
  dt::before {
    content: ''; flex: none; width: 0.5rem; height: 0.5rem; border-radius: 50%;
    background: var(--marker);
  }
  dd { margin: 0.125rem 0 0 1rem; font-size: 0.9375rem; }
  dd + dt { margin-top: 0.875rem; padding-top: 0.875rem; border-top: 1px solid var(--separator); }
  form { display: grid; gap: 1rem; }
  label { display: block; margin-bottom: 0.375rem; font-size: 0.9375rem; }
  input, button { width: 100%; min-height: 3.125rem; border-radius: 0.75rem; font: inherit; }
  input { padding: 0 0.875rem; border: 1px solid var(--border); background: var(--inset); color: inherit; }
  input[aria-invalid] { border: 2px solid var(--destructive); }
  button { border: 0; background: var(--accent-fill); color: #fff; font-weight: 600; cursor: pointer; }
  button.destructive { background: #d70015; }
  button:hover { filter: brightness(0.92); }
  button:active { filter: brightness(0.8); }
  a { justify-self: center; padding: 0.75rem; color: var(--accent); }
  :focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
  [role='alert'] { margin-top: 0.375rem; color: var(--destructive); font-size: 0.9375rem; }
`;
