# Building, testing and running software.

- id: software-engineer
  name: Software engineer
  plural: software engineers
  near: [engineering-leader]
  titles: [software engineer, software developer, developer, programmer, coder, swe, sde, software development engineer, full stack developer, full stack engineer, fullstack developer, fullstack engineer, application developer, founding engineer, member of technical staff, tech lead, technical lead, analyst programmer, dev, softwareentwickler, développeur, desarrollador, ingénieur logiciel, sw engineer, sw developer, desenvolvedor, programador, entwickler, ingeniero de software, sviluppatore, software craftsman, software consultant]
  areas: [software engineering, software development, application development, full stack]
  at:
    - industries: [software, internet-platforms, fintech, crypto, it-services, cybersecurity, edtech, health-tech, proptech]
      titles: [engineer, product engineer, systems engineer]
  duty: design, write and ship software
  leads: set technical direction for a software team
  terms: [coding, typescript, python, system design, code review, api, mvp, git, web application, rest api, building software, writing code, c++, unit testing, github, pull requests, object oriented, graphql, build an app, saas development, mern, shipping code, custom software, pair programming, debugging]
  buys: [developer tools]

- id: engineering-leader
  name: Engineering leader
  plural: engineering leaders
  near: [software-engineer, software-architect]
  titles: [engineering leader, software engineering manager, software development manager, head of software, director of software engineering, vice president of software engineering, head of software engineering, engineering manager, head of engineering, director of engineering, engineering director, vice president of engineering, vice president engineering, technical co-founder, fractional cto, sdm, technical founder, director of software, vice president of software, vice president software, engineering lead]
  heads: [cto, chief technology officer, chief technical officer, cpto, chief product and technology officer]
  at:
    - industries: [software, internet-platforms, fintech, crypto, it-services, cybersecurity, video-games, edtech, health-tech, proptech]
      titles: [technical director, head of technology, vice president of technology, head of development]
  duty: lead engineers and decide how products are built
  leads: hire engineers and choose the technology they use
  terms: [engineering management, scaling engineering teams, technical debt, technical roadmap, hiring engineers, technical due diligence, engineering org, engineering team, engineering culture, technical strategy, tech stack, dora metrics, managing engineers, technical vision, engineering velocity, build vs buy, technical leadership, career ladders, engineering roadmap, managing developers, platform strategy, architecture decisions]
  buys: [developer tools, cloud hosting, observability, software development services, ci cd, code security, security software, testing tools, offshore development, technical recruiting, database software]

- id: frontend-engineer
  name: Front-end developer
  plural: front-end developers
  is: software-engineer
  near: [web-developer, product-designer]
  titles: [front-end developer, frontend developer, frontend engineer, front-end engineer, ui engineer, ui developer, react developer, javascript developer, angular developer, vue developer, typescript developer, ux engineer]
  areas: [frontend, front-end engineering, front-end development, front end]
  duty: build the parts of web apps that people see
  terms: [react, javascript, css, next.js, vue, web performance, angular, svelte, tailwind, redux, webpack, vite, storybook, component library, single page app, responsive ui, nuxt, sass, web components, core web vitals, reactjs]

- id: backend-engineer
  name: Back-end developer
  plural: back-end developers
  is: software-engineer
  near: [devops, data-engineer]
  titles: [back-end developer, backend developer, backend engineer, back-end engineer, java developer, python developer, net developer, dotnet developer, php developer, ruby developer, rails developer, golang developer, rust developer, rust engineer, node developer, api engineer, distributed systems engineer, java engineer, python engineer, golang engineer, scala developer, scala engineer, laravel developer, ruby engineer, mainframe developer, cobol developer]
  areas: [backend, back-end engineering, back-end development]
  duty: build the servers and APIs behind products
  terms: [microservices, distributed systems, postgres, java, golang, node.js, django, ruby on rails, spring boot, rest api, grpc, redis, rabbitmq, fastapi, laravel, asp.net, api design, server side, message queue, scala, elixir, nestjs, api development]

- id: mobile-engineer
  name: Mobile developer
  plural: mobile developers
  is: software-engineer
  near: [frontend-engineer]
  titles: [mobile developer, mobile engineer, app developer, mobile app developer, ios developer, ios engineer, android developer, android engineer, react native developer, react native engineer, flutter developer]
  areas: [mobile engineering, mobile development, ios, android]
  duty: build and ship phone apps
  terms: [swiftui, kotlin, react native, flutter, app store, mobile app, jetpack compose, xcode, objective-c, uikit, android studio, testflight, google play, iphone app, android app, ios app, cross platform app, in-app purchases, xamarin, app development, native apps]

- id: web-developer
  name: Web developer
  plural: web developers
  is: software-engineer
  near: [frontend-engineer, web-designer]
  titles: [web developer, website developer, wordpress developer, shopify developer, webflow developer, drupal developer, webmaster, no-code developer]
  areas: [web development]
  duty: build and maintain websites
  terms: [wordpress, webflow, website build, html, drupal, cms, php, woocommerce, shopify theme, wordpress plugin, build a website, website maintenance, headless cms, joomla, jquery, web hosting, website speed, custom website, site migration, bubble.io, jamstack]

- id: embedded-engineer
  name: Embedded software engineer
  plural: embedded software engineers
  is: software-engineer
  near: [electronics-engineer]
  titles: [embedded software engineer, firmware engineer, firmware developer, embedded engineer, embedded developer, embedded systems engineer, iot engineer, kernel engineer]
  areas: [firmware, embedded software, embedded systems]
  duty: write the software that runs inside devices
  terms: [rtos, microcontroller, embedded linux, device driver, bluetooth low energy, bootloader, embedded c, stm32, esp32, freertos, zephyr, yocto, arm cortex, i2c, uart, can bus, bare metal, board bring up, autosar, ota updates, jtag]

- id: game-developer
  name: Game developer
  plural: game developers
  is: software-engineer
  near: [game-designer]
  titles: [game developer, game programmer, gameplay programmer, gameplay engineer, unity developer, unreal developer, graphics programmer, engine programmer, xr developer, vr developer, indie developer]
  areas: [game development]
  duty: program games and real-time 3D worlds
  terms: [unity, unreal engine, godot, shader, multiplayer, virtual reality, game engine, gameplay systems, netcode, ue5, hlsl, vulkan, directx, procedural generation, game physics, indie game, mobile game, console porting, augmented reality, game jam, roblox studio]

- id: blockchain-engineer
  name: Blockchain developer
  plural: blockchain developers
  is: software-engineer
  near: [backend-engineer]
  titles: [blockchain developer, blockchain engineer, smart contract developer, smart contract engineer, smart contract auditor, solidity developer, web3 developer, protocol engineer]
  duty: write smart contracts and blockchain systems
  terms: [solidity, ethereum, smart contract, defi, zero knowledge proof, evm, solana, hardhat, dapp, erc-20, layer 2, rollups, nft, web3, on-chain, hyperledger, consensus protocol, token contract, crypto wallet, cross chain bridge]

- id: software-architect
  name: Software architect
  plural: software architects
  is: software-engineer
  near: [solutions-architect, engineering-leader]
  titles: [software architect, technical architect, application architect, systems architect, distinguished engineer, integration architect, java architect]
  areas: [software architecture]
  at:
    - industries: [software, internet-platforms, fintech, it-services, cloud-hosting, telecom, cybersecurity]
      titles: [architect]
      areas: [architecture]
  duty: decide how large software systems fit together
  terms: [scalability, domain driven design, event driven architecture, legacy modernisation, architecture review, system architecture, design patterns, cqrs, event sourcing, monolith, microservices, high availability, multi tenant, architecture decision records, c4 model, api strategy, replatforming, technical design, fault tolerance, clean architecture]

- id: solutions-architect
  name: Solutions architect
  plural: solutions architects
  near: [software-architect, sales-engineer, it]
  titles: [solutions architect, enterprise architect, it architect, technology architect, domain architect]
  areas: [enterprise architecture, solution architecture]
  duty: design how business systems work together
  leads: set technology standards and vet new vendors
  terms: [togaf, systems integration, reference architecture, application portfolio, middleware, archimate, solution design, target architecture, mulesoft, integration patterns, technology roadmap, capability map, high level design, leanix, architecture governance, application rationalisation, enterprise service bus, zachman, design authority, well architected]

- id: devops
  name: DevOps engineer
  plural: devOps engineers
  is: software-engineer
  near: [cloud-engineer, systems-administrator]
  titles: [devops engineer, site reliability engineer, sre, platform engineer, release engineer, build engineer, devsecops engineer, release manager]
  areas: [devops, site reliability, platform engineering, developer productivity, developer experience, release engineering]
  at:
    - industries: [software, internet-platforms, fintech, cloud-hosting]
      titles: [infrastructure engineer, production engineer, reliability engineer]
      areas: [infrastructure, platform]
  duty: keep software deploying and running reliably
  leads: own uptime and choose infrastructure tools
  terms: [kubernetes, terraform, ci cd, observability, docker, on call, infrastructure as code, helm charts, argocd, gitops, jenkins, github actions, prometheus, grafana, datadog, ansible, slo, pagerduty, deployment pipeline, k8s, containerisation, error budget]
  buys: [observability, monitoring software, incident management software, cloud hosting]

- id: cloud-engineer
  name: Cloud engineer
  plural: cloud engineers
  near: [devops, solutions-architect, it]
  titles: [cloud engineer, cloud architect, aws architect, azure architect, aws engineer, azure engineer, cloud consultant, cloud solutions architect]
  areas: [cloud, cloud infrastructure, cloud engineering, cloud operations, finops, cloud platform, cloud services]
  duty: build and tune systems on cloud platforms
  leads: own cloud spending and its providers
  terms: [aws, azure, google cloud, cloud migration, cloud cost, serverless, gcp, ec2, aws lambda, cloudformation, landing zone, multi cloud, hybrid cloud, terraform, eks, vpc, aws bill, cloud native, lift and shift, reserved instances, cloud architecture]
  buys: [cloud hosting, cloud cost management]

- id: software-tester
  name: Software tester
  plural: software testers
  near: [software-engineer]
  titles: [software tester, qa engineer, qa tester, qa analyst, test analyst, sdet, test automation engineer, qa automation engineer, software test engineer, manual tester, game tester, software qa, test lead]
  areas: [software testing, test automation, software quality]
  at:
    - industries: [software, internet-platforms, fintech, it-services, video-games, edtech]
      titles: [tester, test engineer, test manager, quality engineer, automation engineer, qa manager, quality assurance engineer]
      areas: [qa, quality assurance, quality engineering]
  duty: find bugs before customers do
  terms: [selenium, playwright, regression testing, istqb, load testing, test plan, cypress, appium, test cases, manual testing, automated tests, exploratory testing, jmeter, api testing, bug reports, testrail, cucumber tests, smoke testing, performance testing, test coverage, defect tracking]
  buys: [testing tools, device testing]

- id: developer-relations
  name: Developer advocate
  plural: developer advocates
  near: [software-engineer, community-manager]
  titles: [developer advocate, developer evangelist, technical evangelist, developer educator, open source maintainer]
  areas: [developer relations, devrel, developer advocacy, developer marketing, developer community, open source]
  duty: teach developers and win them over to a product
  terms: [hackathon, sdk, developer adoption, conference talks, sample apps, developer docs, code samples, developer portal, developer onboarding, api evangelism, technical tutorials, developer events, live coding, open source community, developer programme, developer outreach, technical content, contributor community, developer ecosystem, developer feedback]
