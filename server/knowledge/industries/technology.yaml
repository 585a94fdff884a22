# Technology: software, hardware, networks and the services around them.
- id: technology
  name: Technology
  one: a technology company
  field: the technology business
  names: [technology, tech, tech company, technology company, tech industry, big tech, high tech, deep tech, deeptech, information technology, technology information and media, startup tech, tech firm, tech startup, frontier tech, hard tech, emerging tech]
  cues: [technology, tech, technologie, tecnologia, teknoloji, teknologi]
  hints: [digital, labs, systems, io, innovations]
  terms: [software, hardware, algorithm, api, computing, digital product, quantum computing, virtual reality, augmented reality, mixed reality, spatial computing, metaverse, quantum computer, qubit, digital platform, tech stack, high performance computing, haptics, vr headset, extended reality, ar vr, human computer interaction, brain computer interface, operating system, open standards, tech ecosystem, silicon valley, technology platform, quantum sensing, quantum technology, immersive technology, voice assistant, neurotech, personal computing, digital technology, tech product, technology licensing, emerging technology]
  buyers: [it, engineering-leader]

- id: software
  name: Software
  parent: technology
  one: a software company
  field: the software business
  near: [it-services, internet-platforms]
  names: [software, software company, saas, b2b saas, b2b software, enterprise software, computer software, software development, software publisher, software vendor, software as a service, vertical saas, business software, mobile app company, isv, software firm, software maker, software startup, software business, software platform, cloud software, software product, desktop computing software products, mobile computing software products, embedded software products, productivity tools, productivity software, enterprise applications, app developer, saas platform, app store, app maker]
  cues: [software, saas, softworks, logiciel]
  hints: [app, soft, io, labs, hq, platform, cloud, systems]
  terms: [crm, erp, web app, mobile app, desktop app, workflow automation, collaboration tool, project management tool, help desk software, no code, productivity app, e signature, accounting software, subscription software, multi tenant, annual recurring revenue, arr, product led growth, seat licence, low code, document management, content management system, cms, knowledge base, video conferencing, team chat, invoicing software, billing software, inventory software, scheduling software, booking software, field service software, procurement software, ticketing system, website builder, form builder, file sharing, note taking app, robotic process automation, rpa, intranet, itsm, cad software, plm, spend management, browser extension]
  buyers: [engineering-leader, it]

- id: developer-tools
  name: Developer tools
  parent: software
  one: a maker of tools for developers
  field: developer tools
  near: [cloud-hosting]
  names: [developer tools, devtool, dev tool, developer tooling, developer platform, infrastructure software, open source company, devops tool, developer apis, devops platform, database company, engineering product and design]
  cues: [devtools]
  hints: [dev, code, stack, db, git]
  terms: [ci cd, observability, sdk, ide, source control, code review, feature flag, api gateway, kubernetes, database, error monitoring, open source, test automation, compiler, continuous integration, continuous delivery, infrastructure as code, terraform, container orchestration, serverless, api platform, api management, application monitoring, log management, distributed tracing, package manager, build system, debugger, static analysis, code editor, code generation, command line tool, developer portal, developer experience, backend as a service, vector database, postgres, graphql, webhook, message queue, load testing, on call alerting, service mesh, headless cms, version control]
  buyers: [engineering-leader, software-engineer]

- id: ai
  name: AI
  parent: software
  one: an AI company
  field: artificial intelligence
  near: [data-analytics, robotics]
  names: [ai, artificial intelligence, ai company, ai lab, generative ai, genai, gen ai, machine learning company, applied ai, machine learning, ai startup, ai platform, conversational ai, intelligent systems, aiops, ai assistant]
  cues: [ai, artificial intelligence, machine learning, deep learning]
  hints: [neural, intelligence, cognitive, ml, vision]
  terms: [llm, large language model, foundation model, computer vision, natural language processing, chatbot, ai agent, speech recognition, model training, inference, data labeling, neural network, copilot, deep learning, fine tuning, retrieval augmented generation, embeddings, mlops, reinforcement learning, text to speech, speech to text, image generation, image recognition, diffusion model, synthetic data, training data, model evaluation, ai safety, ai alignment, prompt engineering, agentic, multimodal, nlp, recommendation engine, facial recognition, ocr, voice ai, model serving, edge ai, gpt, semantic search, data annotation, ai model]
  buyers: [engineering-leader, machine-learning]

- id: data-analytics
  name: Data and analytics
  parent: software
  one: a data and analytics company
  field: data and analytics products
  near: [ai, market-research]
  names: [data and analytics, data company, analytics company, big data, data infrastructure and analytics, business intelligence platform, data provider, information services, analytics software, data platform, geospatial, analytics, business intelligence, data analytics, analytics platform, data vendor, credit bureau, data engineering, data broker, navigation and mapping, cloud data services]
  cues: [analytics, big data, geospatial]
  hints: [data, insights, metrics, informatics]
  terms: [data warehouse, dashboard, etl, data pipeline, data lake, data visualization, predictive analytics, data catalog, data feed, product analytics, location data, gis software, lakehouse, data integration, data quality, data governance, master data, data lineage, reverse etl, self service analytics, embedded analytics, real time analytics, stream processing, web analytics, alternative data, web scraping, data enrichment, data marketplace, location intelligence, mapping data, olap, semantic layer, data observability, power bi, reporting tool, decision intelligence, knowledge graph, data mining, text analytics, forecasting model]
  buyers: [data-scientist, engineering-leader]

- id: hr-tech
  name: HR tech
  parent: software
  one: an HR technology company
  field: HR technology
  near: [staffing]
  names: [hr tech, hrtech, hr technology, hr software, human resources software, recruiting software, recruitment software, payroll software, future of work, worktech, people tech, job board, hr platform, hiring platform, payroll provider, recruiting platform, benefits platform, hrms, peo, talent marketplace, job and career services, recruiting and talent]
  cues: [hr software, hr tech, payroll software]
  hints: [hr, people, talent, hire, workforce, jobs]
  terms: [applicant tracking, hris, employee engagement, performance review, shift scheduling, time and attendance, benefits administration, employer of record, background check, employee onboarding, workforce management, applicant tracking system, ats, human capital management, hcm, people analytics, pulse survey, employee recognition, global payroll, payroll processing, skills assessment, video interviewing, resume screening, reference checking, rota software, timesheet, leave management, compensation benchmarking, earned wage access, employee perks, performance management software, employee experience, internal mobility, org chart, job posting, candidate screening, frontline worker app, employee survey, contractor payments, deskless workforce]
  buyers: [engineering-leader, human-resources]

- id: marketing-tech
  name: Marketing tech
  parent: software
  one: a marketing technology company
  field: marketing technology
  near: [marketing-agencies]
  names: [marketing tech, martech, adtech, ad tech, marketing technology, advertising technology, marketing software, sales tech, salestech, sales software, marketing platform, ad platform, advertising platform, sales platform, sales and marketing]
  cues: [adtech, martech]
  hints: [ads, leads, engage, pixel]
  terms: [marketing automation, email marketing platform, customer data platform, attribution, programmatic advertising, ad network, demand side platform, loyalty platform, sales engagement, social media scheduling, landing page builder, ad server, ad exchange, supply side platform, retargeting, header bidding, retail media, connected tv advertising, ad fraud, ad measurement, sms marketing, push notification, personalization engine, a b testing, seo tool, social listening, lead scoring, intent data, sales intelligence, conversation intelligence, sales enablement software, affiliate network, referral software, review management, digital asset management, consent management, customer engagement platform, influencer platform, marketing analytics, cpq]
  buyers: [marketing, engineering-leader]

- id: legal-tech
  name: Legal tech
  parent: software
  one: a legal technology company
  field: legal technology
  near: [law-firms]
  names: [legal tech, legaltech, lawtech, law tech, legal technology, legal software, legal ai, legal platform]
  cues: [legaltech, legal tech, lawtech, ediscovery, legal software]
  hints: [lex, legal, clause, contract]
  terms: [contract lifecycle management, e discovery, contract review, legal research, matter management, document automation, legal billing, case management software, redlining, e filing, clm, contract analytics, contract automation, contract drafting software, legal practice management, legal spend management, e billing, litigation analytics, legal hold, document review, online legal forms, online wills, docketing software, ip management software, entity management, legal intake, online dispute resolution, court technology, deposition software, clause library, legal workflow, virtual data room, online notarization, case law database, legal marketplace, legal document, patent search, trust accounting, conflict checking, legal assistant ai]
  buyers: [engineering-leader]

- id: cybersecurity
  name: Cybersecurity
  parent: technology
  one: a cybersecurity company
  field: cybersecurity
  near: [software, it-services]
  names: [cybersecurity, cyber security, cybersecurity company, computer and network security, security software, security vendor, mssp, cyber security company, cyber, infosec, information security, network security, cloud security, security startup, cyber firm, it security, data security, identity management, privacy and security, data security software products]
  cues: [cyber, cybersecurity, cyber security, infosec, information security, network security, it security, data security]
  hints: [security, secure, sec, threat, shield, defense]
  terms: [firewall, endpoint protection, siem, zero trust, threat intelligence, penetration testing, ransomware, phishing, identity and access management, encryption, vulnerability scanning, antivirus, managed detection and response, edr, xdr, mdr, soc as a service, security operations center, threat detection, threat hunting, attack surface, vulnerability management, red team, bug bounty, malware, ddos protection, email security, application security, api security, data loss prevention, multi factor authentication, single sign on, password manager, privileged access, security awareness training, ot security, digital forensics, data breach, vpn, sase, soc 2, cyber attack, intrusion detection]
  buyers: [engineering-leader, information-security]

- id: it-services
  name: IT services
  parent: technology
  one: an IT services firm
  field: IT services
  near: [software, consulting, outsourcing]
  names: [it services, it consulting, it consultancy, it services and it consulting, information technology and services, managed service provider, msp, systems integrator, software house, dev shop, software agency, software consultancy, it support company, value added reseller, computer systems design, web development agency, app development agency, it company, it firm, it provider, it outsourcing, it system custom software development, it system design services, it system operations and maintenance, it system installation and disposal, it system testing and evaluation, it system training and support, it system data services, computer networking, software development agency, development agency, it reseller, tech consultancy, technology consultancy, managed it, digital accessibility services]
  cues: [it services, it solutions, it consulting, it support, managed it, infotech, infosystems, computer services, systemhaus, informatique, informatica, technology consulting, software consulting, technology solutions]
  hints: [solutions, systems, computer, networks, it]
  terms: [managed services, help desk, cloud migration, systems integration, staff augmentation, custom software, erp implementation, network installation, offshore development, nearshore, desktop support, it support, service desk, microsoft 365, backup and recovery, disaster recovery, device management, it infrastructure, network management, application maintenance, legacy modernization, bespoke software, software outsourcing, dedicated development team, sap implementation, salesforce implementation, salesforce partner, microsoft partner, hardware procurement, software licensing, remote monitoring, it asset disposal, virtual cio, app development, web development, qa outsourcing, computer repair, break fix, server maintenance, cloud consulting]
  buyers: [it, engineering-leader]

- id: cloud-hosting
  name: Cloud and hosting
  parent: technology
  one: "a cloud, hosting or data centre company"
  field: cloud infrastructure
  near: [telecom, developer-tools]
  names: [cloud and hosting, cloud computing, cloud provider, cloud infrastructure, web hosting, hosting company, hosting provider, data center, datacenter, hyperscaler, colocation, data center operator, web host, cloud company, cloud storage, data processing and hosting]
  cues: [hosting, data center, datacenter, colocation, webhosting]
  hints: [cloud, host, server, edge]
  terms: [virtual machine, content delivery network, cdn, object storage, bare metal, domain registration, gpu cloud, server rack, iaas, liquid cooling, edge computing, vps, dedicated server, managed hosting, wordpress hosting, private cloud, public cloud, hybrid cloud, sovereign cloud, paas, load balancer, dns, ssl certificate, domain name, uptime, rack space, data hall, pue, immersion cooling, hyperscale, internet exchange, peering, block storage, cloud backup, virtualization, gpu cluster, compute capacity, availability zone, uninterruptible power, carrier neutral, egress]
  buyers: [engineering-leader, it, facilities]

- id: internet-platforms
  name: Internet platforms
  parent: technology
  one: an internet company
  field: consumer internet products
  near: [software, ecommerce]
  names: [internet platforms, consumer internet, internet company, online marketplace, marketplace, social network, social media company, consumer app, consumer tech, technology information and internet, internet marketplace platform, social networking platform, internet publishing, creator economy, gig economy, internet, social media platform, social app, online platform, consumer startup, consumer software, sharing economy, delivery app, blogs, internet services, community and lifestyle, social media]
  cues: [marketplace]
  hints: [online, app, social, com]
  terms: [search engine, dating app, messaging app, classifieds, user generated content, content moderation, two sided marketplace, online community, news feed, review site, food delivery app, network effects, daily active users, photo sharing, video sharing, short form video, live streaming app, online dating, peer to peer marketplace, freelance marketplace, services marketplace, b2b marketplace, resale marketplace, take rate, gross merchandise value, gmv, buyers and sellers, price comparison, online directory, online forum, creator monetization, in app purchase, gig worker, on demand app, super app, social graph, community platform, web portal, matchmaking app, crowdsourcing]
  buyers: [engineering-leader, product-manager]

- id: telecom
  name: Telecoms
  parent: technology
  one: a telecoms company
  field: telecommunications
  near: [cloud-hosting]
  names: [telecoms, telecommunications, telco, mobile operator, mobile network, wireless carrier, internet service provider, isp, broadband provider, wireless services, telecommunications carrier, cable company, wireless, network operator, phone company, mobile carrier, satellite telecommunications, altnet, tower company, broadband, communications infrastructure]
  cues: [telecom, telecommunications, telekom, telco, broadband, wireless, cellular, telephone, telecomunicaciones, telefonia, fiber network]
  hints: [communications, mobile, fiber, tel, networks, connect]
  terms: ["5g", fiber optic, cell tower, spectrum license, voip, sim card, roaming, base station, mvno, satellite internet, undersea cable, ftth, full fiber, dark fiber, fixed wireless, lte, open ran, radio access network, small cell, esim, sip trunking, unified communications, ucaas, cpaas, sd wan, leased line, mobile plan, prepaid mobile, pbx, business phone system, oss bss, core network, fiber rollout, rural broadband, cable tv, sms gateway, private 5g, antenna, telephony, internet access]
  buyers: [engineering-leader, procurement]

- id: semiconductors
  name: Semiconductors
  parent: technology
  one: a semiconductor company
  field: semiconductors
  near: [electronics]
  names: [semiconductors, chipmaker, chip maker, chip company, chip industry, semiconductor manufacturing, microelectronics, fabless, photonics, semis, chip startup, chip designer, chip foundry, wafer fab, nanotechnology, nanotechnology research, renewable energy semiconductor manufacturing, chip design]
  cues: [semiconductor, microelectronics, microdevices, photonics, halbleiter]
  hints: [semi, silicon, micro, chip, nano]
  terms: [microchip, wafer, asic, fpga, lithography, integrated circuit, system on chip, gpu, microcontroller, tape out, cleanroom, silicon carbide, silicon wafer, transistor, cmos, mems, gallium nitride, eda, ip core, risc v, chiplet, advanced packaging, dram, nand, memory chip, processor, ai accelerator, ai chip, analog chip, mixed signal, rfic, power semiconductor, photomask, euv, thin film deposition, plasma etch, wafer inspection, silicon photonics, laser diode, image sensor, process node, osat]
  buyers: [procurement, engineer, plant-manager]

- id: electronics
  name: Electronics
  parent: technology
  one: an electronics company
  field: electronics and hardware
  near: [semiconductors, robotics]
  names: [electronics, consumer electronics, computer hardware, hardware company, hardware startup, iot, internet of things, computers and electronics manufacturing, electrical and electronic manufacturing, appliances electrical and electronics manufacturing, networking equipment, wearables, hardware, hardware maker, device company, computer hardware manufacturing, computer networking products, audio and video equipment manufacturing, communications equipment manufacturing, measuring and control instrument manufacturing, smart meter manufacturing, accessible hardware manufacturing, magnetic and optical media manufacturing, electric lighting equipment manufacturing, electrical electronic manufacturing]
  cues: [electronics, elektronik, electronique, electronica, elettronica, optoelectronics]
  hints: [devices, instruments, audio, sensors, hardware]
  terms: [sensor, smartphone, laptop, headphones, smart home, firmware, connector, power supply, router, camera, loudspeaker, display panel, connected device, smartwatch, fitness tracker, tablet computer, earbuds, smart speaker, bluetooth, rfid, led lighting, touchscreen, oled, embedded system, iot device, lorawan, gps tracker, barcode scanner, oscilloscope, test and measurement, power electronics, battery charger, capacitor, network switch, security camera, smart lock, amplifier, microphone, projector, computer peripherals, gadget, industrial sensor, flow meter]
  buyers: [procurement, engineer, supply-chain]

- id: electronics-manufacturing
  name: Electronics manufacturing
  parent: electronics
  one: an electronics manufacturer
  field: electronics manufacturing
  near: [semiconductors]
  names: [electronics manufacturing, electronics manufacturer, electronics manufacturing services, contract electronics manufacturer, electronics contract manufacturer, pcb manufacturer, pcb assembler, electronics factory, odm, ems provider, board house, pcb maker, electronics assembler]
  cues: [circuits, pcb, electronics manufacturing, electronic assembly, cable assembly, circuit board, leiterplatten]
  hints: [ems, assembly, interconnect]
  terms: [printed circuit board, pcb, pcba, pcb assembly, surface mount, smt, box build, wire harness, soldering, conformal coating, design for manufacture, pick and place, circuit board, board assembly, through hole, reflow, wave soldering, automated optical inspection, in circuit test, flex circuit, rigid flex, bare board, gerber, ipc 610, bga, solder paste, cable assembly, cable harness, component sourcing, turnkey assembly, quick turn, prototype boards, new product introduction, electromechanical assembly, potting, functional test, multilayer board, contract assembly, electronic assembly, rohs, low volume assembly]
  buyers: [procurement, plant-manager, quality]

- id: robotics
  name: Robotics
  parent: technology
  one: a robotics or automation company
  field: robotics and automation
  near: [machinery, ai]
  names: [robotics, robot company, industrial automation, automation machinery manufacturing, robotics engineering, factory automation, drone company, robot manufacturing, robotics company, automation company, robot maker, drones, automation integrator]
  cues: [robotics, robot, robotik, automation, mechatronics, drone]
  hints: [autonomy, autonomous, motion, controls, dynamics]
  terms: [robot, robot arm, cobot, autonomous mobile robot, machine vision, plc, lidar, gripper, motion control, humanoid, uav, industrial robot, collaborative robot, agv, amr, warehouse robot, warehouse automation, picking robot, palletizing, robotic welding, robot cell, end effector, servo, actuator, slam, ros, teleoperation, exoskeleton, delivery robot, service robot, inspection robot, autonomous system, unmanned aircraft, drone inspection, underwater robot, control panel, hmi, process automation, bin picking, machine tending]
  buyers: [engineer, procurement]

- id: video-games
  name: Video games
  parent: technology
  one: a video games company
  field: the games business
  near: [animation-vfx]
  names: [video games, gaming, game studio, game publisher, games industry, computer games, mobile games, mobile gaming apps, game development, esports, game company, game developer, indie studio, gaming company, video game studio]
  cues: [games, game studio, esports, gameworks, interactive entertainment]
  hints: [interactive, gaming, play, studios, entertainment]
  terms: [indie game, console, unreal engine, multiplayer, free to play, steam release, game engine, level design, live ops, rpg, playtest, unity engine, pc game, console game, aaa game, casual game, hypercasual, mmo, first person shooter, puzzle game, strategy game, game art, gameplay, game design, game porting, game jam, early access, battle pass, microtransaction, dlc, playstation, xbox, nintendo switch, twitch, gamer, vr game, cloud gaming, game audio, narrative design, player retention]
  buyers: [engineering-leader]

- id: crypto
  name: Crypto
  parent: technology
  one: a crypto or blockchain company
  field: crypto and blockchain
  near: [fintech]
  names: [crypto, blockchain, web3, cryptocurrency, digital assets, defi, blockchain services, crypto exchange, crypto company, web3 startup, decentralized finance]
  cues: [crypto, blockchain, web3, bitcoin, defi, dao]
  hints: [chain, coin, protocol, token, ledger]
  terms: [bitcoin, ethereum, stablecoin, smart contract, nft, crypto wallet, staking, tokenization, solana, on chain, token launch, decentralized exchange, layer 2, zero knowledge, rollup, validator node, bitcoin mining, self custody, crypto custody, cold wallet, dapp, dao, tokenomics, airdrop, liquidity pool, yield farming, proof of stake, distributed ledger, solidity, evm, cross chain, fiat on ramp, crypto trading, crypto payments, cbdc, digital currency, security token, real world assets, altcoin, decentralized identity]
  buyers: [engineering-leader, compliance]
