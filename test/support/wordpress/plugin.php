<?php
// Keeps the test site to itself: no mail, and no avatars from another host.
add_filter('pre_wp_mail', '__return_true');
add_filter('pre_option_show_avatars', '__return_zero');
// A test turns application passwords off by making this file, as security plugins do by a setting.
add_filter('wp_is_application_passwords_available', fn($on) => $on && !file_exists(ABSPATH . 'no-passwords'));
