-- The rows of a server that ran 0.1.0 on a few sample objects, from pg_dump. Never edit them.

INSERT INTO public.articles VALUES
	('cfead433b1d8d5c34bde', 'Tiangong Crew Fits New Debris Shields on a Seven-Hour Spacewalk', 'Two astronauts covered exposed cables and coolant pipes with layered panels, which are built to break up fragments too small for any radar to track.', 'Two astronauts covered exposed cables and coolant pipes with layered panels, which are built to break up fragments too small for any radar to track.', false, 'The Downlink', 'https://example.org/news/tiangong-crew-fits-new-debris-shields-on-a-seven-hour-spacewalk/', NULL, '2027-01-02 07:00:00+00', '{}', '{}'),
	('204d851aaff0b292d709', 'A Frozen Valve Ended Skua''s First Flight, Its Maker Says', 'The first stage flew as planned, but the second never lit and fell into the Norwegian Sea. A second rocket is nearly built and will fly with a heater on the valve.', 'The first stage flew as planned, but the second never lit and fell into the Norwegian Sea. A second rocket is nearly built and will fly with a heater on the valve.', false, 'Pad Report', 'https://example.org/news/a-frozen-valve-ended-skua-s-first-flight-its-maker-says/', NULL, '2026-12-29 21:00:00+00', '{}', '{15e1c74e-0505-448a-cb31-79a7efd584e8}');

INSERT INTO public.users VALUES
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', 'ada@example.test', 'ada', false, '2027-01-08 05:28:18.727+00', '2027-01-08 05:28:18.727+00', true, NULL),
	('d43f9e44-84d6-4567-836e-48f6f9eb61ff', 'cyd@example.test', 'cyd', false, '2027-01-08 05:28:18.768+00', '2027-01-08 05:28:18.768+00', true, NULL),
	('f39dcee3-31ef-4e02-b704-bf8ce911ffa5', 'dia@example.test', 'dia', false, '2027-01-08 05:28:18.771+00', '2027-01-08 05:28:18.771+00', true, NULL),
	('9aababd6-a460-40c0-a003-b14a3a71528b', 'eve@example.test', 'eve', false, '2027-01-08 05:28:18.784+00', '2027-01-08 05:28:18.784+00', true, NULL),
	('48a872ae-ed47-4e67-911b-bf67403dbac5', 'ben@example.test', 'ben', false, '2027-01-08 05:28:18.786+00', '2027-01-08 05:28:18.786+00', true, NULL);

INSERT INTO public.blocks VALUES
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', 'f39dcee3-31ef-4e02-b704-bf8ce911ffa5');

INSERT INTO public.catalog_revisions OVERRIDING SYSTEM VALUE VALUES
	(1, 'objects', 'c4950a2a-bea2-4dcd-ae6f-9f3ab3fc908c'),
	(2, 'objects', '6040e8fc-ca75-4977-8c1f-bbcf965f9b72'),
	(3, 'elements', '512764b7-34e9-463f-ab0a-1eae2e7fda47'),
	(4, 'objects', 'e9375c6a-5e2b-4157-9f11-61d04926ec56'),
	(5, 'objects', 'e335813d-d5a4-4505-8b5f-691c6043d1de');

INSERT INTO public.celestrak_requests OVERRIDING SYSTEM VALUE VALUES
	(1, '/pub/satcat.csv', '2027-01-08 05:28:18.14+00', 200, 691, false),
	(2, '/NORAD/elements/gp.php?INTDES=2019&FORMAT=csv', '2027-01-08 05:28:18.206+00', 200, 361, false),
	(3, '/NORAD/elements/gp.php?INTDES=2018&FORMAT=csv', '2027-01-08 05:28:18.226+00', 200, 335, false),
	(4, '/NORAD/elements/gp.php?INTDES=2002&FORMAT=csv', '2027-01-08 05:28:18.239+00', 200, 371, false),
	(5, '/NORAD/elements/gp.php?INTDES=1998&FORMAT=csv', '2027-01-08 05:28:18.255+00', 200, 364, false),
	(6, '/NORAD/elements/gp.php?INTDES=1997&FORMAT=csv', '2027-01-08 05:28:18.286+00', 200, 353, false),
	(7, '/NORAD/elements/gp.php?INTDES=1990&FORMAT=csv', '2027-01-08 05:28:18.327+00', 200, 354, false),
	(8, '/NORAD/elements/gp.php?INTDES=1975&FORMAT=csv', '2027-01-08 05:28:18.351+00', 200, 354, false),
	(9, '/NORAD/elements/gp.php?GROUP=visual&FORMAT=csv', '2027-01-08 05:28:18.363+00', 200, 491, false),
	(10, '/SOCRATES/sort-minRange.csv', '2027-01-08 05:28:18.401+00', 206, 186, false);

INSERT INTO public.objects VALUES
	(12767, 'DELTA 1 DEB', '{}', '1975-184A', 'debris', 'US', false, true, NULL, false, '1975-07-03', 'AFWTR', '1975-07-03 00:00:00+00', NULL, 0.0715, 1, NULL),
	(24876, 'NAVSTAR 43 (USA 132)', '{}', '1997-035A', 'payload', 'US', true, true, NULL, false, '1997-07-23', 'AFETR', '1997-07-23 00:00:00+00', NULL, NULL, 1, NULL),
	(44780, 'STARLINK-101', '{}', '2019-254A', 'payload', 'US', true, true, NULL, false, '2019-09-11', 'AFETR', '2019-09-11 00:00:00+00', NULL, NULL, 1, NULL),
	(43700, 'ES''HAIL 2', '{QO-100}', '2018-090A', 'payload', 'AB', true, true, NULL, false, '2018-11-15', 'AFETR', '2018-11-15 00:00:00+00', NULL, NULL, 4, NULL),
	(20580, 'HST', '{"Hubble Space Telescope"}', '1990-037B', 'payload', 'US', true, true, NULL, true, '1990-04-24', 'AFETR', '1990-04-24 00:00:00+00', NULL, 28, 5, NULL),
	(27607, 'SAUDISAT 1C (SO-50)', '{"SaudiSat 1C",SO-50,"Saudi-OSCAR 50"}', '2002-058C', 'payload', 'SAUD', true, true, NULL, false, '2002-12-20', 'TYMSC', '2002-12-20 00:00:00+00', NULL, 0.1, 5, NULL),
	(25544, 'ISS (ZARYA)', '{ISS,Zarya,NA1SS,"International Space Station"}', '1998-067A', 'payload', 'ISS', true, true, NULL, true, '1998-11-20', 'TYMSC', '1998-11-20 00:00:00+00', NULL, 400, 5, NULL);

INSERT INTO public.check_ins VALUES
	('7602f382-14e1-469f-b6bb-1bfeaea55170', '7c1bb7dd-0e53-4024-a0db-434d329001fd', 'db477ca7-f78a-4b40-a965-aa12e6b72b3d', 25544, '2027-01-02 21:00:00+00', -51.61, -109.18, 1.0000000000000013, 89.94293285375826, 90, 0),
	('90a94f3f-d13e-4aad-9c26-50647151860f', '50383b21-e88f-4c87-a0a5-048c811eb71a', 'db477ca7-f78a-4b40-a965-aa12e6b72b3d', 43700, '2027-01-02 21:00:00+00', 0.01, 25.9, 1.0000000000000013, 89.99893279881236, 90, 0),
	('a1cfa6d6-7c0a-4e9b-9af4-3a97d2c86ac8', 'aefbad62-d733-41b6-b883-246727d86643', '48a872ae-ed47-4e67-911b-bf67403dbac5', 24876, '2027-01-02 21:00:00+00', -30.13, 84.9, 0, 89.99467929989751, 100, 0);

INSERT INTO public.cheers VALUES
	('a1cfa6d6-7c0a-4e9b-9af4-3a97d2c86ac8', 'db477ca7-f78a-4b40-a965-aa12e6b72b3d'),
	('7602f382-14e1-469f-b6bb-1bfeaea55170', '48a872ae-ed47-4e67-911b-bf67403dbac5');

INSERT INTO public.conjunctions VALUES
	('163a93f6-b310-4a02-b80b-6ce6b15225eb', 20580, 12767, '2027-01-04 09:37:31.993+00', 0.629, 13.39, 5.052e-05, NULL);

INSERT INTO public.decay_predictions VALUES
	(44780, '2027-01-06 18:52:36.68+00', 42, 216, '2027-01-02 21:00:00+00', NULL);

INSERT INTO public.descriptions VALUES
	(43017, 'Fox-1B', 'cubesat.jpg', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(39444, 'FUNcube-1', 'cubesat.jpg', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(20580, 'Hubble Space Telescope', 'hubble.jpg', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(48274, 'Tiangong space station', 'tiangong.jpg', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(27607, 'Saudi-OSCAR 50', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(43700, 'Es''hail 2', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(7530, 'AMSAT-OSCAR 7', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(5, 'Vanguard 1', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(25994, 'Terra (satellite)', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(27386, 'Envisat', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	(25544, 'International Space Station', 'iss.jpg', 'The International Space Station is a laboratory as long as a football pitch, run by five space agencies. People have lived aboard without a break since November 2000. It circles the Earth about every 93 minutes, and on a good pass outshines every star. (This is Skyglint’s sample text, not Wikipedia’s.)', 'https://en.wikipedia.org/wiki/International_Space_Station', 'https://images.example.test/iss.jpg', 'Skyglint sample drawing', 'CC0', 'https://commons.wikimedia.org/', '2027-01-09 21:00:00+00');

INSERT INTO public.element_sets VALUES
	(44780, '2027-01-02 15:20:45.199+00', 16.20637723, 0.0002104, 53, 87.5874, 287.3327, 354.7877, 0.000159648, 0.01250609),
	(43700, '2027-01-02 17:52:12.949+00', 1.00271, 0.0001186, 0, 302.7998, 280.4358, 172.86, 0, 0),
	(27607, '2027-01-01 05:55:01.155+00', 14.83420846, 0.0063729, 64.5509, 236.0249, 225.4475, 134.1418, 8.3639e-05, 4.4e-07),
	(25544, '2027-01-01 09:46:59.938+00', 15.50093012, 0.0006358, 51.6329, 38.9552, 190.6818, 169.4037, 0.00012103, 4.958e-05),
	(24876, '2027-01-02 17:53:30.917+00', 2.00560329, 0.010636, 56.1, 299.2864, 324.7515, 160.0263, 0, 0),
	(20580, '2027-01-02 12:06:36.746+00', 15.32787544, 0.0003652, 28.5, 315.6031, 280.6115, 257.1684, 2.4063e-05, 1.03e-05),
	(12767, '2027-01-02 18:01:34.71+00', 15.35362755, 0.001, 100.5952, 156.5713, 229.5169, 356.3509, 5.598e-05, 0);

INSERT INTO public.favourites OVERRIDING SYSTEM VALUE VALUES
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', 25544, '2027-01-02 21:00:00+00', 1),
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', 12767, '2027-01-02 21:00:00+00', 2),
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', 44780, '2027-01-02 21:00:00+00', 3);

INSERT INTO public.friendships VALUES
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', '48a872ae-ed47-4e67-911b-bf67403dbac5', 'accepted', '2027-01-02 21:00:00+00', false),
	('d43f9e44-84d6-4567-836e-48f6f9eb61ff', 'db477ca7-f78a-4b40-a965-aa12e6b72b3d', 'pending', '2027-01-02 21:00:00+00', false),
	('9aababd6-a460-40c0-a003-b14a3a71528b', 'db477ca7-f78a-4b40-a965-aa12e6b72b3d', 'pending', '2027-01-02 21:00:00+00', false);

INSERT INTO public.jobs VALUES
	('catalog', '2027-01-08 13:28:18.39+00', NULL, '2027-01-08 05:28:18.39+00', 252, false),
	('conjunctions', '2027-01-08 13:28:18.424+00', NULL, '2027-01-08 05:28:18.424+00', 25, false),
	('transmitters', '2027-01-09 05:28:18.451+00', NULL, '2027-01-08 05:28:18.451+00', 25, false),
	('descriptions', '2027-01-15 05:28:18.471+00', NULL, '2027-01-08 05:28:18.471+00', 18, false),
	('past-launches', '2027-01-09 05:28:18.493+00', NULL, '2027-01-08 05:28:18.493+00', 19, false),
	('upcoming-launches', '2027-01-08 05:43:18.516+00', NULL, '2027-01-08 05:28:18.516+00', 21, false),
	('launch-schedule', '2027-01-09 05:28:18.544+00', NULL, '2027-01-08 05:28:18.544+00', 27, false),
	('news', '2027-01-08 06:28:18.627+00', NULL, '2027-01-08 05:28:18.627+00', 79, false),
	('housekeeping', '2027-01-08 06:28:18.635+00', NULL, '2027-01-08 05:28:18.635+00', 6, false),
	('events', '2027-01-08 05:29:19.253+00', NULL, '2027-01-08 05:28:19.253+00', 86, false);

INSERT INTO public.launch_payloads VALUES
	(20580, '1990-037'),
	(24876, '1997-035'),
	(25544, '1998-067'),
	(27607, '2002-058'),
	(43700, '2018-090'),
	(44780, '2019-254');

INSERT INTO public.launches VALUES
	('1998-067', 'gcat', NULL, '1998-067', 'ISS (ZARYA)', '1998-11-20 05:42:16+00', 'second', 'success', 'Proton-K', 'Baikonur, Kazakhstan', NULL, NULL, NULL, NULL, ' protonk k', ' baikonurkazakhstan kazakhstan tyuratamkazakhstan tymsc'),
	('14ee6c1b-f627-a27a-75d5-4469f5a2885a', 'launch_library', NULL, NULL, 'Starlink Group 21-4', '2027-01-03 00:20:00+00', 'second', 'go', 'Falcon 9', 'Cape Canaveral SFS, FL, USA', 'SpaceX', 'Space Launch Complex 40', 'Low Earth Orbit', 'A batch of 29 broadband satellites. They cross the sky as a train for some days.', ' falcon9 9', ' capecanaveralsfsflusa canaveralsfsflusa sfsflusa flusa usa capecanaveralsfsfloridausa canaveralsfsfloridausa sfsfloridausa floridausa'),
	('e0abe50e-4dd3-d60e-83f5-7bb4d29f0ef0', 'launch_library', NULL, NULL, 'Tidewatch 3', '2027-01-03 08:40:00+00', 'minute', 'hold', 'Electron', 'Mahia Peninsula, New Zealand', 'Rocket Lab', 'Launch Complex 1B', 'Sun-Synchronous Orbit', 'A radar satellite that maps sea ice and coastal floods, by night and through cloud.', ' electron', ' mahiapeninsulanewzealand peninsulanewzealand newzealand zealand');

INSERT INTO public.notices OVERRIDING SYSTEM VALUE VALUES
	(1, 'decay', '44780', 'within a week', 'Coming down: STARLINK-101', 'It is estimated to re-enter the atmosphere on 6 January at 18:52 UTC, give or take 42 hours.', '/decay/44780', '{44780}', '2027-01-06 18:52:36.68+00', true, '2027-01-02 21:00:00+00'),
	(2, 'conjunction', '163a93f6-b310-4a02-b80b-6ce6b15225eb', 'predicted', 'Close approach ahead', 'HST and DELTA 1 DEB are predicted to pass 629 m apart on 4 January at 09:37 UTC.', '/conjunction/163a93f6-b310-4a02-b80b-6ce6b15225eb', '{20580,12767}', '2027-01-04 09:37:31.993+00', true, '2027-01-02 21:00:00+00');

INSERT INTO public.notifications VALUES
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', 1, true, '2027-01-02 21:00:00+00', false, 'sent', '2027-01-02 21:00:00+00'),
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', 2, true, '2027-01-02 21:00:00+00', false, 'sent', '2027-01-02 21:00:00+00');

INSERT INTO public.presets OVERRIDING SYSTEM VALUE VALUES
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', '3095060b-b139-4216-8826-575ece87a3bf', 1, 'Low debris', '{debris}', false, NULL, NULL, 600, '{US}', false);

INSERT INTO public.sessions VALUES
	('5bbe0bae-b28d-4780-8d23-8ae768e8586b', 'db477ca7-f78a-4b40-a965-aa12e6b72b3d', 'd7tAYIPC2YVg0BP0ImKcxQJn1LwWNZVV', '2027-04-08 05:28:18.736+00', '2027-01-08 05:28:18.736+00', '2027-01-08 05:28:18.736+00', '', ''),
	('b06b1c54-a255-4e47-9a87-f315fb1d0475', 'd43f9e44-84d6-4567-836e-48f6f9eb61ff', '0p4kSHyck3NWGkPnpBzb7UKIBNf06JWX', '2027-04-08 05:28:18.772+00', '2027-01-08 05:28:18.772+00', '2027-01-08 05:28:18.772+00', '', ''),
	('91e210f8-6cbf-4f0a-ae85-52aae8b59a3f', 'f39dcee3-31ef-4e02-b704-bf8ce911ffa5', 'BxBbEfDkobd00uecV3qjxZIRWwMEiArT', '2027-04-08 05:28:18.775+00', '2027-01-08 05:28:18.775+00', '2027-01-08 05:28:18.775+00', '', ''),
	('4dc4b2d5-6370-4307-81b2-5b9a6b072f79', '9aababd6-a460-40c0-a003-b14a3a71528b', 'uRVCA3FMQQ8Vtz3YgsJRSIoRgpwicPrn', '2027-04-08 05:28:18.787+00', '2027-01-08 05:28:18.787+00', '2027-01-08 05:28:18.787+00', '', ''),
	('89385d57-f850-4af8-8979-d03dcda2ca10', '48a872ae-ed47-4e67-911b-bf67403dbac5', '5R2NmorPvVP0RVRknGJIoe0lfPDHuog2', '2027-04-08 05:28:18.791+00', '2027-01-08 05:28:18.791+00', '2027-01-08 05:28:18.791+00', '', '');

INSERT INTO public.push_tokens VALUES
	('0a1b2c3d', 'ios', '5bbe0bae-b28d-4780-8d23-8ae768e8586b');

INSERT INTO public.rate_limits VALUES
	('rlflx:provider:Launch Library', 3, 1799389698496),
	('rlflx:faAkRfb98jCb4NU0bWkDHjd6pEwlLojT_pPD3zk1Zcc', 1, 1799472498820),
	('rlflx:dxEJK3nmip-vxZtwPgueEKVzgdqdVhlUBYE2i9gcHlY', 1, 1799472498865),
	('rlflx:9CljAv9Z4bzPP1KsBm2pEflUfZhREnYMmIr5CoiU7R0', 1, 1799472498903),
	('rlflx:FUvwHZ6MOlzfrWKfs54_KmNZ7r36a3APYbJStMn01NA', 2, 1799386158920),
	('rlflx:ghFEB1jqJcuEkR3li4SucsKNuZtBrqVS49WlenDbV_o', 1, 1799386158995),
	('rlflx:provider:Wikimedia', 2, 1799386159264);

INSERT INTO public.score_tallies VALUES
	('2026-12-28', 1, 90, 0),
	('2026-12-28', 1, 180, 1),
	('2026-12-28', 100, 0, 0),
	('global', 1, 90, 0),
	('global', 1, 180, 1),
	('global', 100, 0, 0),
	('2026-12-28', 1, 100, 1),
	('2026-12-28', 100, 100, 2),
	('global', 1, 100, 1),
	('global', 100, 100, 2);

INSERT INTO public.scores VALUES
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', 'global', 180),
	('db477ca7-f78a-4b40-a965-aa12e6b72b3d', '2026-12-28', 180),
	('48a872ae-ed47-4e67-911b-bf67403dbac5', 'global', 100),
	('48a872ae-ed47-4e67-911b-bf67403dbac5', '2026-12-28', 100);

INSERT INTO public.sourced_names VALUES
	('satnogs', 25544, '{ISS,Zarya,NA1SS}'),
	('satnogs', 48274, '{"CSS (Tianhe)",Tiangong}'),
	('satnogs', 27607, '{"SaudiSat 1C",SO-50}'),
	('satnogs', 44909, '{DOSAAF-85,RS-44}'),
	('satnogs', 43017, '{Fox-1B,AO-91,RadFxSat}'),
	('satnogs', 43700, '{"Es''hail 2",QO-100}'),
	('satnogs', 53109, '{GreenCube,IO-117}'),
	('satnogs', 7530, '{"OSCAR 7",AO-7}'),
	('satnogs', 39444, '{FUNcube-1,AO-73}'),
	('satnogs', 57166, '{"Meteor M2-3"}'),
	('satnogs', 33591, '{"NOAA 19","NOAA-N Prime"}'),
	('wikipedia', 43017, '{Fox-1B}'),
	('wikipedia', 39444, '{FUNcube-1}'),
	('wikipedia', 20580, '{"Hubble Space Telescope"}'),
	('wikipedia', 25544, '{"International Space Station"}'),
	('wikipedia', 48274, '{"Tiangong space station"}'),
	('wikipedia', 27607, '{"Saudi-OSCAR 50"}'),
	('wikipedia', 43700, '{"Es''hail 2"}'),
	('wikipedia', 7530, '{"AMSAT-OSCAR 7"}'),
	('wikipedia', 5, '{"Vanguard 1"}'),
	('wikipedia', 25994, '{Terra}'),
	('wikipedia', 27386, '{Envisat}');

INSERT INTO public.subscriptions OVERRIDING SYSTEM VALUE VALUES
	(1, 'db477ca7-f78a-4b40-a965-aa12e6b72b3d', 'launch', NULL, false, true),
	(2, 'db477ca7-f78a-4b40-a965-aa12e6b72b3d', 'decay', 27607, false, true);

INSERT INTO public.transmitters VALUES
	('sample25544x0', 25544, 'Crew voice', 143625000, NULL, NULL, NULL, 'FM', NULL, false, NULL, 'inactive'),
	('sample25544x1', 25544, 'Crew voice', 145800000, NULL, 145200000, NULL, 'FM', NULL, false, NULL, 'active'),
	('sample25544x2', 25544, 'Packet digipeater', 145825000, NULL, 145825000, NULL, 'AFSK', NULL, false, 1200, 'active'),
	('sample25544x3', 25544, 'Slow-scan pictures', 437550000, NULL, NULL, NULL, 'SSTV', NULL, false, NULL, 'active'),
	('sample25544x4', 25544, 'Voice repeater, tone 67.0 Hz', 437800000, NULL, 145990000, NULL, 'FM', NULL, false, NULL, 'active'),
	('sample48274x0', 48274, 'S-band telemetry', 2208000000, NULL, NULL, NULL, NULL, NULL, false, NULL, 'active'),
	('sample27607x0', 27607, 'Voice repeater, tone 67.0 Hz', 436795000, NULL, 145850000, NULL, 'FM', NULL, false, NULL, 'active'),
	('sample44909x0', 44909, 'Morse beacon', 435605000, NULL, NULL, NULL, 'CW', NULL, false, NULL, 'active'),
	('sample44909x1', 44909, 'Linear transponder', 435610000, 435670000, 145935000, 145995000, 'USB', 'LSB', true, NULL, 'active'),
	('sample43017x0', 43017, 'Voice repeater, in sunlight only', 145960000, NULL, 435250000, NULL, 'FM', NULL, false, NULL, 'active'),
	('sample43017x1', 43017, 'Slow telemetry', 145960000, NULL, NULL, NULL, 'DUV', NULL, false, 200, 'inactive'),
	('sample43700x0', 43700, 'Narrowband transponder', 10489500000, 10490000000, 2400000000, 2400500000, 'USB', 'USB', false, NULL, 'active'),
	('sample43700x1', 43700, 'Middle beacon', 10489750000, NULL, NULL, NULL, 'BPSK', NULL, false, 400, 'active'),
	('sample43700x2', 43700, 'Television', 10491000000, 10499000000, 2401500000, 2409500000, 'DVB-S2', NULL, false, NULL, 'active'),
	('sample53109x0', 53109, 'Digipeater', 435310000, NULL, 435310000, NULL, 'GMSK', NULL, false, 1200, 'active'),
	('sample7530x0', 7530, 'Mode A transponder', 29400000, 29500000, 145850000, 145950000, 'USB', NULL, false, NULL, 'active'),
	('sample7530x1', 7530, 'Mode B transponder', 145925000, 145975000, 432125000, 432175000, 'USB', 'LSB', true, NULL, 'active'),
	('sample39444x0', 39444, 'Telemetry for schools', 145935000, NULL, NULL, NULL, 'BPSK', NULL, false, 1200, 'active'),
	('sample39444x1', 39444, 'Transponder', 145950000, 145970000, 435130000, 435150000, 'USB', 'LSB', true, NULL, 'active'),
	('sample57166x0', 57166, 'Weather pictures', 137900000, NULL, NULL, NULL, 'LRPT', NULL, false, 72000, 'active'),
	('sample57166x1', 57166, 'Full-resolution pictures', 1700000000, NULL, NULL, NULL, 'HRPT', NULL, false, NULL, 'active'),
	('sample33591x0', 33591, 'Weather pictures', 137100000, NULL, NULL, NULL, 'APT', NULL, false, NULL, 'inactive');

SELECT pg_catalog.setval('public.catalog_revisions_id_seq', 5, true);

SELECT pg_catalog.setval('public.celestrak_requests_id_seq', 10, true);

SELECT pg_catalog.setval('public.favourites_position_seq', 3, true);

SELECT pg_catalog.setval('public.notices_id_seq', 2, true);

SELECT pg_catalog.setval('public.presets_position_seq', 1, true);

SELECT pg_catalog.setval('public.subscriptions_id_seq', 2, true);
