/* The app's colours, from src/lib/theme.ts. */
:root {
  color-scheme: light dark;
  --white: #fff;
  --gold: #fcd34d;
  --header-panel: rgb(0 0 0 / 24%);
  --green-fill: #047857;
  --green-edge: #064e3b;
  --red-fill: #b91c1c;
  --red-edge: #7f1d1d;

  --page: #f9fafb;
  --card: #fff;
  --border: #e5e7eb;
  --control-border: #d1d5db;
  --text: #111827;
  --secondary-text: #4b5563;
  --progress: #10b981;
  --card-shadow: 0 2px 8px rgb(17 24 39 / 6%);
  --gradient: linear-gradient(#065f46, #047857, #058560);
  --green-text: #047857;
  --green-tint: #ecfdf5;
  --green-badge: #d1fae5;
  --red-text: #b91c1c;
  --red-tint: #fef2f2;
  --red-badge: #fee2e2;
  --focus: #1d4ed8;
  --heat-partial: #6ee7b7;
  --heat-doubled: #047857;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #111827;
    --card: #1f2937;
    --border: #374151;
    --control-border: #4b5563;
    --text: #f9fafb;
    --secondary-text: #9ca3af;
    --progress: #34d399;
    --card-shadow: 0 2px 8px rgb(0 0 0 / 20%);
    --gradient: linear-gradient(#022c22, #065f46);
    --green-text: #6ee7b7;
    --green-tint: #022c22;
    --green-badge: #064e3b;
    --red-text: #fca5a5;
    --red-tint: #450a0a;
    --red-badge: #691616;
    --focus: #93c5fd;
    --heat-partial: #047857;
    --heat-doubled: #a7f3d0;
  }
}
