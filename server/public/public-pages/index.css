@import '/assets/public-pages/frame.css';
@import '/assets/public-pages/home.css';
@import '/assets/public-pages/list.css';
@import '/assets/public-pages/restaurant.css';
