// A browser runs nothing while the page is closed. While it is open, stores/upkeep.js runs the jobs.
export {};
