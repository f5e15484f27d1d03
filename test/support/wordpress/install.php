<?php
// Installs the site with an administrator and an author, and prints their sign-in details as JSON.
(new mysqli('localhost', 'root', '', '', 0, getenv('BLOG_SOCKET')))->query('CREATE DATABASE blog');
define('WP_INSTALLING', true);
require __DIR__ . '/wp-load.php';
require ABSPATH . 'wp-admin/includes/upgrade.php';

$login = wp_generate_password(20, false);
$ids = ['admin' => wp_install('Sample WordPress', 'admin', 'admin@blog.test', true, '', $login)['user_id']];
$ids['author'] = wp_insert_user(['user_login' => 'author', 'user_pass' => $login, 'role' => 'author']);
$wp_rewrite->set_permalink_structure('/%postname%/');
flush_rewrite_rules(false);
update_option('ping_sites', '');
update_option('default_pingback_flag', 0);

$users = [];
foreach ($ids as $name => $id) {
    [$password] = WP_Application_Passwords::create_new_application_password($id, ['name' => 'Tests']);
    $users[$name] = ['username' => $name, 'password' => $password, 'loginPassword' => $login];
}
echo json_encode($users);
