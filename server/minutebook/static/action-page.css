.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-tile {
  display: inline-flex;
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--accent-soft);
  color: var(--accent-text);
}

.icon-tile .icon {
  width: 28px;
  height: 28px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.task .stack {
  margin-top: 16px;
}

.task h1 {
  margin: 8px 0 6px;
}

.task-done {
  border-left-color: var(--success);
}

.task-cancelled {
  border-left-color: var(--border);
}

.task-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}

.overdue {
  color: var(--danger);
  font-weight: 600;
}

.user-text {
  white-space: pre-wrap;
}

.badge {
  flex: none;
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--divider);
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
}

.badge-open {
  background: var(--accent-soft);
  color: var(--accent-text);
}

.badge-inProgress {
  background: var(--task-soft);
  color: var(--task);
}

.badge-done {
  background: var(--success-soft);
  color: var(--success);
}

.notice {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 0;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--success-soft);
  color: var(--success);
  font-weight: 600;
}

.error {
  margin: 0;
  color: var(--danger);
  font-size: 0.875rem;
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

input,
textarea {
  min-height: 50px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-muted);
  opacity: 1;
}

[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
  scroll-margin-block: 120px;
}

.inline-fields {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.inline-fields input {
  flex: 3 1 10rem;
  min-width: 0;
}

.inline-fields .button {
  flex: 1 1 auto;
  width: auto;
}

.section-label {
  margin: 8px 0 -4px;
}

.setting-label {
  margin: 0 0 4px;
  font-size: 1rem;
}

.comments {
  margin: 0;
  padding-block: 4px;
  list-style: none;
}

.comments li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 12px;
  padding: 12px 0;
}

.comments li + li {
  border-top: 1px solid var(--divider);
}

.comment-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 8px;
  margin-bottom: 2px;
  font-size: 0.875rem;
}

.avatar {
  display: grid;
  place-items: center;
  width: 2rem;
  height: 2rem;
  border-radius: 50%;
  background: #9fd8f0;
  color: #1b1b1b;
  font-size: 0.8125rem;
  font-weight: 700;
}

.avatar-own {
  background: #ffcf8f;
}

/* Keeps the newest comment in view after the redirect to #comment. */
#comment {
  scroll-margin-top: 160px;
}

footer a {
  display: inline-block;
  padding: 13px 0;
  color: inherit;
}
