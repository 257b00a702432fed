DROP TABLE team_actions, console_sessions;
