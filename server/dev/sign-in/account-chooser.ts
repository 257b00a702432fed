import { Eta } from 'eta';

const TEMPLATE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Choose an account</title>
  <style>
    body { margin: 0; padding: 24px; background: #fff; color: #1e2329; font: 16px system-ui, sans-serif; }
    form { display: grid; gap: 8px; margin: 16px 0; }
    input, button { min-height: 48px; padding: 0 16px; border: 1px solid #6b747d; border-radius: 8px; background: #fff; font: inherit; }
  </style>
  <main>
    <h1>Choose an account</h1>
    <p>This development page stands in for Google. Addresses outside gmail.com are then asked for an email code.</p>
    <form action="<%= it.action %>">
      <input type="hidden" name="state" value="<%= it.state %>">
      <% for (const email of it.emails) { %>
        <button name="email" value="<%= email %>"><%= email %></button>
      <% } %>
    </form>
    <form action="<%= it.action %>">
      <input type="hidden" name="state" value="<%= it.state %>">
      <label for="email">Another account</label>
      <input id="email" name="email" type="email" required>
      <button>Continue</button>
    </form>
    <a href="/sign-in/google/callback?error=access_denied&amp;state=<%= it.state %>">Cancel</a>
  </main>
</html>`;

export function renderAccountChooser(page: {
  action: string;
  state: string;
  emails: string[];
}): string {
  return new Eta().renderString(TEMPLATE, page);
}
