# News, magazines, broadcasting and independent creators.

- id: journalist
  name: Journalist
  plural: journalists
  near: [editor, creator]
  titles: [journalist, reporter, correspondent, columnist, staff writer, feature writer, contributing writer, news writer, freelance journalist, investigative journalist, data journalist, foreign correspondent, bureau chief, fact checker, journaliste, periodista, giornalista, redakteur, newspaper reporter, stringer, redakteurin, newspaperman]
  areas: [journalism]
  at:
    - { industries: [news], titles: [writer, contributor, author, producer] }
  duty: find and report stories
  leads: decide which stories get covered
  terms: [news story, reporting beat, feature article, scoop, byline, breaking news, investigative reporting, reports on, news reporting, news coverage, newsgathering, longform, story tips, nctj, pulitzer, exclusive story, filing stories, enterprise reporting, local news, on the record, cover my story]

- id: business-journalist
  name: Business journalist
  plural: business journalists
  is: journalist
  near: [technology-journalist, trade-journalist]
  titles: [business journalist, business reporter, business editor, business correspondent, financial journalist, finance reporter, markets reporter, economics correspondent, economics editor, personal finance writer, city editor, business writer, finance editor, financial reporter, banking reporter, retail reporter, retail correspondent, deals reporter, money editor]
  duty: report on companies, money and markets
  terms: [company news, earnings coverage, deal news, executive interview, business press, business news, financial news, markets coverage, ceo profiles, business desk, corporate news, deals coverage, covers business, covers markets, covers finance, economy coverage, financial press, small business stories, business features, market commentary]

- id: technology-journalist
  name: Technology journalist
  plural: technology journalists
  is: journalist
  near: [business-journalist]
  titles: [technology journalist, tech journalist, tech reporter, technology reporter, technology editor, tech editor, technology correspondent, startup reporter, ai reporter, venture capital reporter, cybersecurity reporter, technology writer, tech columnist, startups editor, fintech reporter, crypto reporter]
  duty: report on technology and startups
  terms: [funding announcement, launch coverage, product review, embargo, tech press, covers startups, covers tech, covers ai, tech news, startup news, gadget reviews, funding news, big tech coverage, startup coverage, hands-on review, tech blog, consumer tech, tech media, technology desk, covers venture capital]

- id: science-journalist
  name: Science journalist
  plural: science journalists
  is: journalist
  titles: [science journalist, science writer, science reporter, science editor, science correspondent, health reporter, health journalist, health editor, health correspondent, medical journalist, climate reporter, climate journalist, environment correspondent, environment reporter, energy reporter, energy correspondent, environment editor, climate editor, biotech reporter]
  duty: report on science, health and the environment
  terms: [research coverage, explainer, science communication, study findings, expert comment, covers science, covers health, covers climate, science news, health news, popular science, science writing, embargoed studies, climate coverage, medical news, science desk, environmental reporting, health reporting, science features, eurekalert]

- id: political-journalist
  name: Political journalist
  plural: political journalists
  is: journalist
  titles: [political journalist, political reporter, politics reporter, political correspondent, political editor, politics editor, white house correspondent, lobby correspondent, statehouse reporter, policy reporter, political commentator, congressional reporter, parliamentary correspondent, city hall reporter]
  duty: report on government and elections
  terms: [election coverage, press briefing, political analysis, press gallery, public records request, covers politics, covers congress, campaign trail, political news, westminster lobby, city hall reporting, political commentary, statehouse coverage, politics desk, election night, political interviews, parliamentary reporting, government accountability, press pool, political column]

- id: lifestyle-journalist
  name: Lifestyle journalist
  plural: lifestyle journalists
  is: journalist
  near: [critic, creator]
  titles: [lifestyle journalist, food writer, food editor, food journalist, travel writer, travel editor, travel journalist, wine writer, fashion editor, fashion journalist, beauty editor, lifestyle editor, lifestyle writer, style editor, shopping editor, commerce editor, beauty writer, fashion writer, drinks writer, homes editor, interiors editor, wellness editor]
  duty: cover food, travel, fashion and home
  terms: [gift guide, press trip, product roundup, press samples, magazine feature, travel features, restaurant openings, hotel reviews, beauty reviews, fashion features, recipe features, trend pieces, destination guides, lifestyle magazine, glossy magazine, interiors features, shopping guides, fashion week coverage, editors picks, wellness features]

- id: sports-journalist
  name: Sports journalist
  plural: sports journalists
  is: journalist
  titles: [sports journalist, sports reporter, sports writer, sportswriter, sports editor, sports correspondent, football writer, sports broadcaster, sports commentator, sports presenter, sportscaster, football correspondent]
  duty: report on teams, athletes and matches
  terms: [match report, athlete interview, press box, transfer news, sports desk, game recap, sports coverage, match coverage, sports news, play by play, post match interview, sports column, covers football, locker room access, sports broadcasting, draft coverage, sports commentary, match preview, player ratings, sports features]

- id: trade-journalist
  name: Trade journalist
  plural: trade journalists
  is: journalist
  near: [industry-analyst, business-journalist]
  titles: [trade journalist, trade reporter, trade editor, b2b journalist, industry reporter]
  at:
    - { industries: [trade-press], titles: [reporter, journalist, writer, correspondent] }
  duty: cover one industry for the people who work in it
  terms: [trade magazine, industry news, contributed article, industry awards, trade publication, trade press, trade journal, b2b media, industry newsletter, sector news, trade show coverage, features list, industry coverage, trade title, supplier news, people moves, specialist press, industry magazine, b2b publication, product news]

- id: critic
  name: Critic
  plural: critics
  is: journalist
  titles: [critic, reviewer, book reviewer, book critic, film critic, restaurant critic, food critic, music critic, art critic, theatre critic, wine critic, music journalist, arts journalist, arts editor, culture editor]
  duty: review new work for the public
  terms: [review copy, press night, star rating, criticism, best of list, book review, film review, restaurant review, album review, theatre review, exhibition review, arts coverage, cultural criticism, press screening, awards jury, get reviewed, advance copy, literary criticism, concert review, tasting notes]

- id: editor
  name: Editor
  plural: editors
  near: [journalist, book-editor, copy-editor]
  titles: [editor, managing editor, executive editor, deputy editor, editorial director, editorial assistant, editorial manager]
  heads: [editor in chief, chief editor]
  areas: [editorial]
  duty: commission writing and shape it for publication
  leads: decide what gets published
  terms: [commissioning, editorial standards, house style, story pitch, editorial planning, editing copy, commissioning writers, editorial strategy, editorial direction, managing freelancers, editorial calendar, story editing, editorial team, flatplan, contributor network, editorial voice, editorial judgment, assigning stories, editorial board, masthead]
  buys: [freelance writing, photography, illustration]

- id: news-editor
  name: News editor
  plural: news editors
  is: journalist
  near: [editor]
  titles: [news editor, features editor, opinion editor, magazine editor, newspaper editor, section editor, assignment editor, contributing editor, editor at large, digital editor, audience editor, news director, head of news, chefredakteur, rédacteur en chef, metro editor, night editor, investigations editor, foreign editor]
  at:
    - industries: [news, broadcasting]
      titles: [editor, managing editor, executive editor, deputy editor, editorial director, commissioning editor]
      heads: [editor in chief]
      areas: [editorial]
  duty: assign stories and choose which pitches run
  leads: set the outlet's agenda and what it publishes
  terms: [newsroom, op-ed, news desk, front page, freelance pitch, news agenda, editorial conference, assigning stories, breaking news, news list, managing reporters, homepage editing, opinion page, news judgment, guest essay, letters page, print edition, story budget, features desk, cover story]

- id: broadcast-journalist
  name: Broadcast journalist
  plural: broadcast journalists
  is: journalist
  near: [podcaster]
  titles: [broadcast journalist, news anchor, anchor, newsreader, news presenter, news producer, tv reporter, radio reporter, radio journalist, video journalist, guest booker, booking producer, segment producer, multimedia journalist, tv journalist, tv presenter, radio presenter, radio host, tv host]
  duty: report news and book guests for radio and TV
  terms: [live interview, news bulletin, on air, news segment, guest booking, newscast, live shot, tv news, radio news, morning show, evening news, piece to camera, news package, rundown, current affairs programme, tv interview, radio interview, live broadcast, anchoring, get on tv]

- id: creator
  name: Content creator
  plural: content creators
  near: [journalist, social-media]
  titles: [content creator, creator, influencer, blogger, vlogger, youtuber, tiktoker, streamer, instagrammer, digital creator, ugc creator, video creator, food blogger, travel blogger, course creator, bookstagrammer, booktoker, linkedin creator]
  duty: publish to an audience of their own
  terms: [youtube channel, brand deal, audience growth, sponsored post, patreon, youtube subscribers, instagram followers, tiktok followers, short form video, brand collaborations, twitch, vlog, creator economy, media kit, affiliate links, ugc, livestreaming, personal brand, adsense, content creation, unboxing]

- id: podcaster
  name: Podcaster
  plural: podcasters
  is: creator
  near: [broadcast-journalist]
  titles: [podcaster, podcast host, podcast producer, podcast co-host, podcast editor]
  areas: [podcast, podcasting]
  at:
    - { industries: [podcasts], titles: [host, co-host, producer, executive producer] }
  industries: [podcasts]
  duty: make a show and choose its guests
  terms: [podcast guest, podcast episode, interview show, listeners, show notes, hosts a podcast, weekly podcast, podcast interview, podcast production, podcast downloads, apple podcasts, host read ads, audio show, podcast network, podcast launch, guest interviews, audio storytelling, video podcast, podcast audience, descript]
  buys: [podcast hosting, audio editing]

- id: newsletter-writer
  name: Newsletter writer
  plural: newsletter writers
  is: creator
  near: [journalist]
  titles: [newsletter writer, newsletter author, newsletter editor, newsletter publisher, substack writer, substacker]
  duty: write to a list of loyal subscribers
  terms: [substack, beehiiv, paid subscribers, newsletter sponsorship, open rate, weekly newsletter, daily newsletter, email newsletter, writes a newsletter, newsletter subscribers, convertkit, newsletter growth, paid newsletter, newsletter audience, curated links, newsletter ads, cross promotion, independent publication, newsletter issue, reader supported]
