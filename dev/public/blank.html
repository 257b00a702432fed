<!doctype html>
<title>A page on which the end-to-end tests set localStorage</title>
<link rel="icon" href="data:," />
