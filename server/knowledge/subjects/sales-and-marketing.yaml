# Sales channels, business models and marketing methods.
- name: enterprise sales
  terms: [enterprise sales, meddic, meddpicc, complex sales, seven-figure deals, six-figure deals, challenger sale, enterprise account, strategic accounts, long sales cycle, solution selling, enterprise deals]
- name: outbound prospecting
  terms: [outbound sales, cold calling, cold email, sdr, bdr, salesloft, sales prospecting, appointment setting, zoominfo, cold outreach, sales development, apollo.io]
- name: building a sales team
  terms: [founder-led sales, first sales hire, sales playbook, founding ae, sales compensation, sales enablement, quota setting, territory planning, sales onboarding, repeatable sales, sales training, sandler]
- name: channel sales
  terms: [channel sales, channel partner, reseller, value-added reseller, partner program, co-sell, indirect sales, partner ecosystem, aws marketplace, dealer network, manufacturers representative, deal registration]
- name: selling to government
  terms: [government contracting, govcon, gsa schedule, federal contracting, public sector sales, sam.gov, idiq, g-cloud, capture management, public procurement, federal sales, dfars, crown commercial]
- name: bids and tenders
  terms: [bid writing, tender writing, rfp response, proposal management, apmp, bid management, shipley, tendering, pqq, proposal writing, bid writer, tender submission]
- name: getting into retail
  terms: [retail listing, category review, slotting fee, trade spend, planogram, shelf space, retail distribution, food broker, unfi, kehe, shopper marketing, line review, supermarket listing, rangeme]
- name: private label
  terms: [private label, own label, own brand, store brand, white label, co-packer, co-manufacturer, co-packing, contract packing, plma, toll manufacturing, copacker]
- name: foodservice channel
  terms: [foodservice, horeca, broadline distributor, on-trade, on-premise accounts, sysco, us foods, bidfood, contract catering, away from home, restaurant supply, food service distribution]
- name: selling on Amazon
  terms: [amazon fba, seller central, vendor central, amazon seller, amazon ppc, amazon marketplace, helium 10, buy box, amazon ads, walmart marketplace, selling on amazon, amazon listing]
- name: direct-to-consumer brands
  terms: [dtc, d2c, direct-to-consumer, shopify, shopify plus, woocommerce, bigcommerce, magento, online store, digitally native brand, dropshipping, online shop]
- name: subscriptions and churn
  terms: [churn, net revenue retention, subscription business, subscription box, customer retention, gainsight, chargebee, zuora, renewal rate, recurly, subscriber retention, subscription model]
- name: online marketplaces
  terms: [two-sided marketplace, marketplace liquidity, take rate, gmv, network effects, supply acquisition, gig economy, peer-to-peer marketplace, b2b marketplace, sharing economy, mirakl, online marketplace]
- name: franchising
  terms: [franchising, franchise, franchisor, franchisee, fdd, franchise disclosure, master franchise, multi-unit franchise, area developer, franchise development, franchised, franchise agreement]
- name: brand licensing
  terms: [brand licensing, character licensing, licensed merchandise, licensing expo, licensee, licensor, merchandising rights, licensing agent, royalty deal, licensed products, brand extension, brand collaboration]
- name: product-led growth
  terms: [product-led growth, plg, freemium, free trial, self-serve, growth loop, user activation, growth hacking, viral loop, reforge, product-qualified lead, onboarding funnel]
- name: pricing
  terms: [pricing strategy, value-based pricing, usage-based pricing, pricing and packaging, price optimization, dynamic pricing, price elasticity, willingness to pay, monetization, price increase, deal desk, pricing model]
- name: search optimisation
  terms: [seo, search engine optimization, link building, organic search, keyword research, ahrefs, semrush, backlink, organic traffic, google ranking, search console, serp]
- name: paid advertising
  terms: [ppc, google ads, paid search, paid social, meta ads, facebook ads, performance marketing, adwords, paid media, ad spend, tiktok ads, paid acquisition]
- name: programmatic advertising
  terms: [programmatic advertising, adtech, ad tech, demand-side platform, real-time bidding, header bidding, dv360, trade desk, connected tv, retail media, ad exchange, ad operations]
- name: email marketing
  terms: [email marketing, klaviyo, mailchimp, braze, lifecycle marketing, deliverability, drip campaign, sms marketing, iterable, crm marketing, email automation, customer.io]
- name: business demand generation
  terms: [demand generation, demand gen, account-based marketing, abm, marketo, pardot, 6sense, lead nurturing, mql, lead scoring, inbound marketing, b2b marketing]
- name: influencer marketing
  terms: [influencer marketing, creator economy, ugc, brand ambassador, influencer campaign, creator partnerships, tiktok shop, affiliate marketing, micro-influencer, brand deals, sponsored content, live shopping]
- name: conversion testing
  terms: [conversion rate optimization, a/b testing, optimizely, split testing, landing page, vwo, hotjar, funnel optimization, experimentation platform, cart abandonment, multivariate testing, checkout optimization]
- name: loyalty schemes
  terms: [loyalty program, rewards program, frequent flyer, customer loyalty, loyalty scheme, gift card, cashback, loyalty card, co-brand card, referral program, points program, clienteling]
- name: product positioning
  terms: [product marketing, positioning and messaging, competitive intelligence, battlecard, win-loss analysis, analyst relations, magic quadrant, category creation, launch messaging, buyer persona, messaging framework, pmm]
- name: press coverage
  terms: [media relations, press coverage, earned media, press release, media pitching, publicity, media training, press office, muck rack, cision, publicist, press launch]
- name: trade shows
  terms: [trade show, tradeshow, exhibition stand, booth design, exhibitor, experiential marketing, brand activation, field marketing, trade fair, product sampling, event marketing, pop-up shop]
- name: sponsorship
  terms: [sponsorship, naming rights, corporate sponsor, sponsorship activation, sponsorship sales, title sponsor, rights holder, cause marketing, shirt sponsor, endorsement deal, event sponsor, commercial rights]
- name: consumer research
  terms: [focus group, consumer insights, conjoint, survey design, qualtrics, brand tracking, nielseniq, circana, concept testing, segmentation study, shopper insights, opinion polling]
- name: contact centres
  terms: [call center, contact center, zendesk, genesys, five9, ivr, ccaas, average handle time, csat, first contact resolution, freshdesk, talkdesk]
- name: travel retail
  terms: [travel retail, duty free, airport retail, airport concession, tfwa, dufry, avolta, inflight retail, cruise retail, heinemann, tax-free shopping, onboard retail]
- name: resale
  terms: [recommerce, secondhand, second-hand, resale, thrift store, consignment, pre-owned, depop, vinted, charity shop, vintage clothing, preloved]
- name: exporting
  terms: [exporting, export sales, export markets, international distributors, overseas distributors, export development, importer of record, export manager, international trade, export strategy, in-country distributor, export documentation]
- name: selling to schools
  terms: [k-12 sales, selling to schools, district sales, edtech sales, education sales, school procurement, district partnerships, e-rate, esser, textbook adoption, bett show, iste, district adoption]
- name: selling to clinicians
  terms: [medical device sales, pharmaceutical sales, pharma sales, key opinion leader, medical science liaison, hcp engagement, medical sales, surgeon training, veeva crm, physician liaison, orthopedic sales, capital equipment sales]
- name: wholesale to boutiques
  terms: [faire wholesale, line sheet, stockist, wholesale accounts, independent boutiques, gift shop, ny now, nuorder, joor, ankorstore, sales showroom, independent retailers]
- name: direct selling
  terms: [door-to-door, direct selling, network marketing, multi-level marketing, home shopping, qvc, infomercial, party plan, drtv, telesales, telemarketing, in-home sales]
- name: vending and kiosks
  terms: [vending, micro market, self-service kiosk, unattended retail, self-checkout, smart fridge, office coffee service, cashierless, vending machine, honesty box, automated retail, ordering kiosk]
- name: shop systems
  terms: [point of sale, epos system, toast pos, lightspeed pos, omnichannel, click and collect, bopis, electronic shelf label, unified commerce, order management system, retail technology, square pos]
- name: shop display
  terms: [visual merchandising, window display, store design, store layout, retail design, flagship store, shop-in-shop, retail fixtures, in-store display, fsdu, store concept, endcap]
- name: content marketing
  terms: [content marketing, thought leadership, copywriting, white paper, content strategy, editorial calendar, brand storytelling, blog writing, branded content, brand journalism, tone of voice, personal branding]
- name: social media
  terms: [social media marketing, social media strategy, instagram, organic social, social listening, hootsuite, sprout social, social media management, pinterest marketing, linkedin marketing, social content, tiktok marketing]
- name: app growth
  terms: [app store optimization, mobile user acquisition, appsflyer, skadnetwork, in-app purchase, app marketing, cost per install, revenuecat, push notification, apple search ads, mobile growth, app installs]
- name: customer data
  terms: [customer data platform, multi-touch attribution, google analytics, ga4, mixpanel, google tag manager, first-party data, product analytics, marketing attribution, tealium, adobe analytics, identity resolution]
- name: traditional advertising
  terms: [out-of-home, billboard, tv advertising, radio advertising, media buying, direct mail, print advertising, dooh, tv commercial, media planning, cannes lions, outdoor advertising]
- name: local marketing
  terms: [local seo, google business profile, online reviews, yelp, local services ads, review management, local marketing, trustpilot, multi-location marketing, leaflet drop, local advertising, map pack]
- name: technical selling
  terms: [presales, pre-sales, sales engineering, solutions engineer, solution consulting, proof of value, technical sales, product demo, value selling, application engineer, demo engineering, forward deployed]
- name: customer onboarding
  terms: [customer onboarding, client onboarding, time to value, customer education, implementation manager, customer health score, quarterly business review, customer adoption, software implementation, client implementation, success plan, customer advocacy]
- name: customer experience
  terms: [net promoter, voice of customer, customer journey, medallia, mystery shopping, customer experience, cx strategy, ccxp, customer feedback, service recovery, complaint handling, customer satisfaction]
- name: field service
  terms: [field service management, servicetitan, jobber, housecall pro, technician dispatch, home services, service agreements, first-time fix, aftermarket service, spare parts, warranty management, simpro]
- name: corporate gifts
  terms: [promotional products, corporate gifting, branded merchandise, swag, ppai, gift hamper, custom apparel, gift basket, company merch, corporate gifts, branded workwear, promotional items]
- name: running an agency
  terms: [agency owner, agency growth, retainer clients, billable utilization, productized service, agency new business, agency founder, agency profitability, agency operations, agency of record, pitch consultant, professional services automation]
