questions:
  - id: about-yourself
    text: Tell me about yourself.
    tr: Bize kendinizden bahsedin.
    en: Say who you are and what work you do.
    voice: female
    note:
      tr: "Hayat hikâyenizi değil, bir dakikalık özetinizi ister: kimsiniz, ne iş yaptınız, neden buradasınız? Bu soruda İngilizceniz de ölçülür; yavaş konuşun ve gülümseyin."
      en: "The interviewer wants a one-minute summary, not your life story: who you are, what you have done and why you are here. It also tests your English, so speak slowly and smile."
    modelAnswer:
      text: My name is Emre, and I'm from Izmir, on the west coast of Türkiye. I studied tourism in high school, and I have worked in hotels for four years. At the moment, I work at a five-star resort with about six hundred guests. Most of them come from other countries, so I use English every day. My colleagues say that I am reliable and calm, even when we are very busy. In my free time, I play soccer and study English. Now I'm ready for the next step, and I would like to work in an international team.
      tr: Adım Emre, memleketim Türkiye'nin batı kıyısındaki İzmir. Lisede turizm okudum ve dört yıldır otellerde çalışıyorum. Şu anda yaklaşık altı yüz misafiri olan beş yıldızlı bir tatil köyündeyim. Misafirlerin çoğu başka ülkelerden geldiği için her gün İngilizce kullanıyorum. İş arkadaşlarım, çok yoğun olduğumuzda bile güvenilir ve sakin olduğumu söyler. Boş zamanlarımda futbol oynar, İngilizce çalışırım. Artık bir sonraki adıma hazırım ve uluslararası bir ekipte çalışmak istiyorum.
    followUp:
      text: Why did you choose to work in hospitality?
      tr: Neden turizm ve otelcilik sektörünü seçtiniz?
    frame:
      text: My name is {name}, and I'm from {city}. {education} {experience} People say that I am {quality}. In my free time, I {hobby}. Now I would like to {goal}.
      tr: Adım {name}, memleketim {city}. {education} {experience} Beni tanıyanlar {quality} olduğumu söyler. Boş zamanlarımda {hobby}. Şimdi {goal} istiyorum.
    blanks:
      - id: name
        label:
          tr: adınız
          en: your name
      - id: city
        label:
          tr: memleketiniz
          en: your hometown
      - id: education
        label:
          tr: eğitiminiz
          en: your education
        choices:
          - text: I studied tourism in high school.
            tr: Lisede turizm okudum.
          - text: I have a degree in hotel management.
            tr: Otel işletmeciliği mezunuyum.
          - text: I went to cooking school.
            tr: Aşçılık okulunda okudum.
          - text: I have a university degree.
            tr: Üniversite mezunuyum.
          - text: I finished high school.
            tr: Lise mezunuyum.
          - text: I took a hotel training course.
            tr: Otelcilik kursuna gittim.
          - text: I left school early to help my family.
            tr: Aileme destek olmak için okulu erken bıraktım.
      - id: experience
        label:
          tr: deneyiminiz
          en: your experience
        choices:
          - text: I have no hotel experience yet, but I learn quickly.
            tr: Henüz otel deneyimim yok ama çabuk öğrenirim.
          - text: I did an internship at a hotel.
            tr: Bir otelde staj yaptım.
          - text: I have worked in a hotel for one season.
            tr: Bir sezon otelde çalıştım.
          - text: I have worked in hotels for two years.
            tr: İki yıldır otellerde çalışıyorum.
          - text: I have worked in hotels for three years.
            tr: Üç yıldır otellerde çalışıyorum.
          - text: I have worked in hotels for about five years.
            tr: Yaklaşık beş yıldır otellerde çalışıyorum.
          - text: I have worked in hotels for many years.
            tr: Uzun yıllardır otellerde çalışıyorum.
          - text: I have worked in restaurants and cafés.
            tr: Restoran ve kafelerde çalıştım.
          - text: I have already worked on a ship.
            tr: Daha önce gemide çalıştım.
      - id: quality
        label:
          tr: bir özelliğiniz
          en: a quality of yours
        choices:
          - text: reliable and calm
            tr: güvenilir ve sakin
          - text: friendly and patient
            tr: güler yüzlü ve sabırlı
          - text: hardworking and honest
            tr: çalışkan ve dürüst
          - text: careful and well organized
            tr: dikkatli ve düzenli
          - text: cheerful and full of energy
            tr: neşeli ve enerjik
      - id: hobby
        label:
          tr: boş zaman uğraşınız
          en: a hobby
        choices:
          - text: play soccer
            tr: futbol oynarım
          - text: go to the gym
            tr: spor salonuna giderim
          - text: go for long walks
            tr: uzun yürüyüşler yaparım
          - text: cook for my friends
            tr: arkadaşlarıma yemek yaparım
          - text: read and listen to music
            tr: kitap okur, müzik dinlerim
          - text: study English
            tr: İngilizce çalışırım
      - id: goal
        label:
          tr: hedefiniz
          en: your goal
        choices:
          - text: work in an international team
            tr: uluslararası bir ekipte çalışmak
          - text: start a career in hospitality
            tr: turizmde kariyerime başlamak
          - text: take the next step in my career
            tr: kariyerimde bir adım daha atmak
          - text: get experience abroad
            tr: yurt dışında deneyim kazanmak
  - id: why-a-cruise-ship
    track: ocean
    text: Why do you want to work on a cruise ship?
    tr: Neden yolcu gemisinde çalışmak istiyorsunuz?
    en: Give your reasons for choosing a job at sea.
    voice: male
    note:
      tr: Gemiyi tatil sanmadığınızı görmek ister. Yalnızca "dünyayı gezmek" demeyin; işle ilgili bir neden söyleyin ve uzun saatleri bildiğinizi gösterin.
      en: The interviewer checks that you don't expect a vacation. Don't say only "to see the world". Give a reason about the work, and show that you know about the long hours.
    modelAnswer:
      text: I have two main reasons. First, I want to learn international standards of service. On a ship, I can meet guests and colleagues from many countries, and my English will improve every day. Second, I want to save money for my future. I know that it isn't a vacation. My cousin works on a ship, and she told me about the long hours and the small cabins. I understand that I will work seven days a week for many months. I am used to busy summer seasons, so I think I am ready for that.
      tr: İki temel nedenim var. Birincisi, uluslararası servis standartlarını öğrenmek istiyorum. Gemide birçok ülkeden misafir ve iş arkadaşıyla tanışabilirim, İngilizcem de her gün gelişir. İkincisi, geleceğim için para biriktirmek istiyorum. Bunun tatil olmadığını biliyorum. Kuzenim gemide çalışıyor; bana uzun çalışma saatlerini ve küçük kabinleri anlattı. Aylarca haftanın yedi günü çalışacağımın farkındayım. Yoğun yaz sezonlarına alışkınım, bu yüzden buna hazır olduğumu düşünüyorum.
    followUp:
      text: What do you think will be the hardest part for you?
      tr: Sizce sizin için en zor yanı ne olacak?
    frame:
      text: I have two main reasons. First, I want to {first}. Second, I would like to {second}. I know that it isn't a vacation. {source} I am ready for the long hours because {ready}.
      tr: İki temel nedenim var. Birincisi, {first} istiyorum. İkincisi, {second} istiyorum. Bunun tatil olmadığını biliyorum. {source} Uzun saatlere hazırım çünkü {ready}.
    blanks:
      - id: first
        label:
          tr: işle ilgili nedeniniz
          en: a reason about the work
        choices:
          - text: learn international standards of service
            tr: uluslararası servis standartlarını öğrenmek
          - text: build a long career at sea
            tr: denizde uzun soluklu bir kariyer yapmak
          - text: work with people from many countries
            tr: birçok ülkeden insanla çalışmak
          - text: have work in the winter too
            tr: kışın da çalışabilmek
      - id: second
        label:
          tr: kişisel nedeniniz
          en: a personal reason
        choices:
          - text: save money for my future
            tr: geleceğim için para biriktirmek
          - text: support my family
            tr: aileme destek olmak
          - text: improve my English
            tr: İngilizcemi geliştirmek
          - text: see new places in my free time
            tr: boş zamanımda yeni yerler görmek
      - id: source
        label:
          tr: gemi hayatını nereden bildiğiniz
          en: how you know about ship life
        choices:
          - text: A friend who works on a ship has told me about the life.
            tr: Gemide çalışan bir arkadaşım bana oradaki hayatı anlattı.
          - text: I have read a lot about crew life.
            tr: Mürettebatın hayatı hakkında çok şey okudum.
          - text: I have watched many videos by crew members.
            tr: Mürettebatın çektiği birçok videoyu izledim.
          - text: I have worked at sea before.
            tr: Daha önce denizde çalıştım.
      - id: ready
        label:
          tr: neden hazır olduğunuz
          en: why you are ready
        choices:
          - text: I am used to busy summer seasons
            tr: yoğun yaz sezonlarına alışkınım
          - text: I am fit and I like to be busy
            tr: formdayım ve boş durmayı sevmem
          - text: I have a clear goal
            tr: net bir hedefim var
  - id: why-a-river-ship
    track: river
    text: Why would you like to work on a river ship?
    tr: Neden nehir gemisinde çalışmak istiyorsunuz?
    en: Say why you chose river cruises.
    voice: female
    note:
      tr: "Nehir gemisinin farkını bildiğinizi duymak ister: küçük ekip, az sayıda ve çoğu ileri yaşta misafir, kişisel servis. Almanca biliyorsanız mutlaka söyleyin."
      en: "The interviewer wants to hear that you know what is different: a small crew, fewer and often older guests, and personal service. Mention any German that you speak."
    modelAnswer:
      text: I like personal service, and a river ship is the right size for that. There are only about one hundred and fifty guests, and they stay for a week or more. So I can learn their names and remember what they like. Many of them are older people, and I am patient and careful with older guests. I also prefer a small team, where everybody knows each other and helps each other. I know that the season is long and the days are busy. I have started to learn German, too, because many river guests speak it. I practice a little every day.
      tr: Kişiye özel servisi severim; nehir gemisi de bunun için tam uygun büyüklükte. Yalnızca yüz elli kadar misafir oluyor ve bir hafta ya da daha uzun kalıyorlar. Böylece adlarını öğrenip neyi sevdiklerini aklımda tutabilirim. Birçoğu ileri yaşta; ben de yaşlı misafirlere karşı sabırlı ve özenliyimdir. Ayrıca herkesin birbirini tanıdığı ve birbirine yardım ettiği küçük bir ekibi tercih ederim. Sezonun uzun, günlerin yoğun olduğunu biliyorum. Nehir misafirlerinin birçoğu Almanca konuştuğu için Almanca öğrenmeye de başladım. Her gün biraz pratik yapıyorum.
    followUp:
      text: Can you stay for the whole season, from March to November?
      tr: Marttan kasıma kadar bütün sezon kalabilir misiniz?
    frame:
      text: I would like to work on a river ship because {reason}. There aren't many guests, so I can {service}. I know that the season is long and the days are busy. {german} My plan is to {plan}.
      tr: Nehir gemisinde çalışmak istiyorum çünkü {reason}. Misafir sayısı az olduğu için {service}. Sezonun uzun, günlerin yoğun olduğunu biliyorum. {german} Planım, {plan}.
    blanks:
      - id: reason
        label:
          tr: nedeniniz
          en: your reason
        choices:
          - text: I prefer a small team
            tr: küçük bir ekibi tercih ederim
          - text: I like personal service
            tr: kişiye özel servisi severim
          - text: I want to get experience in Europe
            tr: Avrupa'da deneyim kazanmak istiyorum
          - text: I enjoy looking after older guests
            tr: yaşlı misafirlerle ilgilenmekten hoşlanırım
      - id: service
        label:
          tr: küçük gemide yapabileceğiniz
          en: what a small ship lets you do
        choices:
          - text: learn their names
            tr: adlarını öğrenebilirim
          - text: remember what each person likes
            tr: kimin neyi sevdiğini aklımda tutabilirim
          - text: pay attention to every detail
            tr: her ayrıntıya özen gösterebilirim
      - id: german
        label:
          tr: Almancanız
          en: your German
        choices:
          - text: I don't speak German yet, but I am ready to learn.
            tr: Henüz Almanca bilmiyorum ama öğrenmeye hazırım.
          - text: I have started to learn German, too.
            tr: Almanca öğrenmeye de başladım.
          - text: I can have simple conversations in German.
            tr: Almanca basit konuşmalar yapabiliyorum.
          - text: I also speak good German.
            tr: Ayrıca iyi Almanca konuşuyorum.
      - id: plan
        label:
          tr: planınız
          en: your plan
        choices:
          - text: stay for the whole season
            tr: bütün sezon kalmak
          - text: come back every season
            tr: her sezon yeniden gelmek
          - text: grow with the company
            tr: şirketin içinde yükselmek
  - id: why-our-hotel
    track: hotel
    text: Why do you want to work at our hotel?
    tr: Neden otelimizde çalışmak istiyorsunuz?
    en: Say why you chose this hotel and not another one.
    voice: male
    note:
      tr: Oteli araştırıp araştırmadığınıza bakar. Görüşmeden önce sitesini ve misafir yorumlarını okuyun; otele özgü bir şey söyleyip kendi katkınıza bağlayın.
      en: The interviewer checks that you have done your research. Read the website and the reviews first. Name something about this hotel, and link it to what you can offer.
    modelAnswer:
      text: Before I applied, I looked at your website and read many guest reviews. Again and again, guests wrote that the staff here are friendly and remember their names. That is the kind of service that I like to give. I also saw that you have a training program, and that some of your managers started in simple jobs. That is important to me, because I want to stay in one place and grow. Your guests come from many countries, and I can serve them in Turkish and English. I think I would fit well into your team.
      tr: Başvurmadan önce sitenize baktım ve birçok misafir yorumu okudum. Misafirler, buradaki personelin güler yüzlü olduğunu ve adlarını hatırladığını defalarca yazmış. Ben de böyle hizmet vermeyi seviyorum. Bir eğitim programınız olduğunu ve bazı müdürlerinizin işe en alttan başladığını da gördüm. Bu benim için önemli, çünkü tek bir yerde kalıp gelişmek istiyorum. Misafirleriniz birçok ülkeden geliyor; onlara Türkçe ve İngilizce hizmet verebilirim. Ekibinize iyi uyum sağlayacağımı düşünüyorum.
    followUp:
      text: Where do you see yourself in three years?
      tr: Üç yıl sonra kendinizi nerede görüyorsunuz?
    frame:
      text: Before I applied, I {research}. I learned that {fact}. That is important to me because I want to {goal}. I can bring {offer} to your team.
      tr: Başvurmadan önce {research}. Böylece {fact} öğrendim. Bu benim için önemli çünkü {goal} istiyorum. Ekibinize {offer} katabilirim.
    blanks:
      - id: research
        label:
          tr: nasıl araştırdığınız
          en: how you found out
        choices:
          - text: read your guest reviews
            tr: misafir yorumlarınızı okudum
          - text: looked at your website
            tr: sitenizi inceledim
          - text: talked to someone who works here
            tr: burada çalışan biriyle konuştum
      - id: fact
        label:
          tr: otel hakkında öğrendiğiniz
          en: a fact about the hotel
        choices:
          - text: your staff are known for friendly service
            tr: personelinizin güler yüzlü hizmetiyle tanındığını
          - text: your guests come from many countries
            tr: misafirlerinizin birçok ülkeden geldiğini
          - text: you train your staff well
            tr: personelinizi iyi yetiştirdiğinizi
          - text: your standards are very high
            tr: standartlarınızın çok yüksek olduğunu
      - id: goal
        label:
          tr: hedefiniz
          en: your goal
        choices:
          - text: stay in one place and grow
            tr: tek bir yerde kalıp gelişmek
          - text: learn from a professional team
            tr: profesyonel bir ekipten iş öğrenmek
          - text: be proud of the place where I work
            tr: çalıştığım yerle gurur duymak
      - id: offer
        label:
          tr: katkınız
          en: what you offer
        choices:
          - text: my energy and my wish to learn
            tr: enerjimi ve öğrenme isteğimi
          - text: my experience from busy resorts
            tr: yoğun tatil köylerindeki deneyimimi
          - text: my language skills
            tr: dil becerilerimi
          - text: Turkish hospitality
            tr: Türk misafirperverliğini
  - id: restaurant-experience
    position: restaurant
    text: What restaurant experience do you have?
    tr: Restoran deneyiminiz nedir?
    en: Tell me where you have served food and what you did there.
    voice: female
    note:
      tr: "Somut bilgi ister: restoranın türü, kaç masaya baktığınız, görevleriniz. Sayı verin. Deneyiminiz yoksa açıkça söyleyin ve neyi bildiğinizi anlatın."
      en: "The interviewer wants facts: the kind of restaurant, how many tables you had and your duties. Give numbers. If you have no experience, say so and tell what you can do."
    modelAnswer:
      text: I have been a waiter for three years. I started as an assistant in a hotel buffet restaurant, where I cleared tables and served drinks. After one season, I moved to the hotel's fish restaurant, which has full table service. There I look after six tables, or about twenty-four guests at a time. I set up my station, explain the menu, take orders on a tablet and serve wine. I can carry a large tray safely, and I know how to take payments. Last summer, I also helped to train two new colleagues.
      tr: Üç yıldır garsonum. Bir otelin açık büfe restoranında komi olarak başladım; orada masaları topluyor, içecek servisi yapıyordum. Bir sezon sonra otelin masaya servis yapılan balık restoranına geçtim. Orada altı masaya, yani aynı anda yaklaşık yirmi dört misafire bakıyorum. Postamı hazırlıyor, menüyü anlatıyor, tabletle sipariş alıyor ve şarap servisi yapıyorum. Büyük tepsiyi güvenle taşıyabiliyorum, ödeme almayı da biliyorum. Geçen yaz iki yeni arkadaşın yetişmesine de yardım ettim.
    followUp:
      text: How many guests can you serve at the same time?
      tr: Aynı anda kaç misafire servis yapabilirsiniz?
    frame:
      text: "{experience} {section} I know how to {skill}. What I like most about this work is {like}. Next, I want to learn more about {learn}."
      tr: "{experience} {section} Ayrıca {skill} biliyorum. Bu işin en sevdiğim yanı {like}. Bundan sonra {learn} hakkında daha çok şey öğrenmek istiyorum."
    blanks:
      - id: experience
        label:
          tr: deneyiminiz
          en: your experience
        choices:
          - text: I haven't worked in a restaurant yet.
            tr: Henüz restoranda çalışmadım.
          - text: I have worked as an assistant waiter.
            tr: Komi olarak çalıştım.
          - text: I have worked in a hotel buffet restaurant.
            tr: Bir otelin açık büfe restoranında çalıştım.
          - text: I have worked in a busy café.
            tr: Yoğun bir kafede çalıştım.
          - text: I have several years of experience in table service.
            tr: Masaya serviste birkaç yıllık deneyimim var.
          - text: I have worked in fine dining.
            tr: Lüks restoranda çalıştım.
      - id: section
        label:
          tr: baktığınız masa sayısı
          en: your section
        choices:
          - text: I am ready to start as an assistant.
            tr: Komi olarak başlamaya hazırım.
          - text: I can look after four tables at a time.
            tr: Aynı anda dört masaya bakabilirim.
          - text: I can look after six tables at a time.
            tr: Aynı anda altı masaya bakabilirim.
          - text: I can look after ten tables with an assistant.
            tr: Bir komiyle on masaya bakabilirim.
      - id: skill
        label:
          tr: bir beceriniz
          en: a skill
        choices:
          - text: set a table correctly
            tr: doğru kuver açmayı
          - text: carry a large tray safely
            tr: büyük tepsiyi güvenle taşımayı
          - text: take orders in English
            tr: İngilizce sipariş almayı
          - text: open and serve wine
            tr: şarap açıp servis etmeyi
      - id: like
        label:
          tr: sevdiğiniz yanı
          en: what you like
        choices:
          - text: talking with guests
            tr: misafirlerle sohbet etmek
          - text: working fast in a team
            tr: ekiple hızlı çalışmak
          - text: seeing guests leave happy
            tr: misafirlerin mutlu ayrıldığını görmek
      - id: learn
        label:
          tr: öğrenmek istediğiniz
          en: what you want to learn
        choices:
          - text: wine
            tr: şarap
          - text: international dishes
            tr: dünya mutfakları
          - text: formal service
            tr: klasik servis
  - id: restaurant-sequence
    position: restaurant
    text: Take me through your service, from the greeting to the goodbye.
    tr: Karşılamadan uğurlamaya kadar servisinizi anlatır mısınız?
    en: Describe each step of serving a table, in order.
    voice: male
    note:
      tr: Servis sırasını bilip bilmediğinize bakar. "First, then, after that" ile sırayla anlatın. Alerji sormayı ve siparişi tekrar etmeyi atlamayın.
      en: The interviewer checks that you know the sequence of service. Use "first", "then" and "after that". Don't leave out the allergy question or repeating the order.
    modelAnswer:
      text: First, I welcome the guests with a smile and help them to their seats. I introduce myself, give them the menus and offer water and drinks. Then I explain the specials and ask about allergies. I take the order and repeat it, so there are no mistakes. I serve everyone at the table at the same time. After two minutes, I check that everything is all right. I clear the plates when everyone has finished, and I offer dessert and coffee. Finally, I thank the guests and say that I hope to see them again.
      tr: Önce misafirleri gülümseyerek karşılar, yerlerine oturmalarına yardım ederim. Kendimi tanıtır, menüleri verir, su ve içecek teklif ederim. Sonra günün yemeklerini anlatır, alerjileri sorarım. Siparişi alır ve hata olmasın diye tekrar ederim. Masadaki herkese aynı anda servis yaparım. İki dakika sonra her şey yolunda mı diye sorarım. Herkes bitirince tabakları toplar, tatlı ve kahve teklif ederim. Son olarak misafirlere teşekkür eder, yine beklediğimizi söylerim.
    followUp:
      text: What do you check before the restaurant opens?
      tr: Restoran açılmadan önce neleri kontrol edersiniz?
    frame:
      text: First, I {welcome}. Then I give out the menus and {offer}. I ask about allergies, take the order and repeat it. During the meal, I {during}. When everyone has finished, I clear the table and offer dessert. Finally, I {goodbye}.
      tr: Önce {welcome}. Sonra menüleri dağıtır ve {offer}. Alerjileri sorar, siparişi alır ve tekrar ederim. Yemek sırasında {during}. Herkes bitirince masayı toplar, tatlı teklif ederim. Son olarak {goodbye}.
    blanks:
      - id: welcome
        label:
          tr: karşılama
          en: the greeting
        choices:
          - text: welcome the guests with a smile
            tr: misafirleri gülümseyerek karşılarım
          - text: seat the guests and introduce myself
            tr: misafirleri oturtup kendimi tanıtırım
          - text: greet the guests by name if I can
            tr: mümkünse misafirleri adlarıyla selamlarım
      - id: offer
        label:
          tr: ilk teklifiniz
          en: your first offer
        choices:
          - text: offer water and bread
            tr: su ve ekmek ikram ederim
          - text: take the drinks order
            tr: içecek siparişini alırım
          - text: explain the specials
            tr: günün yemeklerini anlatırım
      - id: during
        label:
          tr: yemek sırasında yaptığınız
          en: what you do during the meal
        choices:
          - text: check that everything is all right
            tr: her şey yolunda mı diye sorarım
          - text: keep the glasses full
            tr: bardakları boş bırakmam
          - text: watch the table without disturbing the guests
            tr: misafirleri rahatsız etmeden masayı gözlerim
      - id: goodbye
        label:
          tr: uğurlama
          en: the goodbye
        choices:
          - text: thank the guests and wish them a good evening
            tr: misafirlere teşekkür edip iyi akşamlar dilerim
          - text: walk the guests to the door
            tr: misafirleri kapıya kadar uğurlarım
          - text: say that I hope to see them again
            tr: yine beklediğimizi söylerim
  - id: restaurant-allergy
    position: restaurant
    text: A guest tells you that she has a nut allergy. What do you do?
    tr: Bir misafir kuruyemiş alerjisi olduğunu söylüyor. Ne yaparsınız?
    en: Explain how you keep a guest with an allergy safe.
    voice: female
    note:
      tr: "Bu bir emniyet sorusudur ve yanlış yanıt elenmenize yol açabilir. Üç şeyi duymak ister: tahmin yürütmezsiniz, şefe bildirirsiniz, alerjeni tabaktan ayıklamakla yetinmezsiniz."
      en: "This is a safety question, and a wrong answer can end the interview. Say three things: you never guess, you tell the chef, and you never just pick the food off the plate."
    modelAnswer:
      text: I take it very seriously, because an allergy can kill. First, I ask exactly which nuts she can't eat, and if she has any other allergies. I write it clearly on the order, and I tell my head waiter and the chef myself. I never guess about ingredients. I ask the chef which dishes are safe, and then I help the guest to choose. When her food is ready, I check it again and carry it separately. If there are nuts on the plate by mistake, I don't just take them off. I ask for a new dish.
      tr: Bunu çok ciddiye alırım, çünkü alerji öldürebilir. Önce tam olarak hangi kuruyemişleri yiyemediğini ve başka alerjisi olup olmadığını sorarım. Siparişe açıkça yazar, şef garsona ve aşçıbaşına kendim söylerim. Malzemeler konusunda asla tahmin yürütmem. Hangi yemeklerin güvenli olduğunu şefe sorar, sonra misafirin seçmesine yardım ederim. Yemeği hazır olunca yeniden kontrol eder, ayrı taşırım. Tabakta yanlışlıkla kuruyemiş varsa ayıklamakla yetinmem. Yemeğin yenisini isterim.
    followUp:
      text: And what would you do if she had trouble breathing?
      tr: Peki nefes almakta zorlansaydı ne yapardınız?
    frame:
      text: I take every allergy seriously. First, I {ask}. Then I write it on the order and tell {who}. I never guess about ingredients. When the food is ready, I {serve}. If there is a mistake, I ask for a completely new dish.
      tr: Her alerjiyi ciddiye alırım. Önce {ask}. Sonra bunu siparişe yazar ve {who} söylerim. Malzemeler konusunda asla tahmin yürütmem. Yemek hazır olunca {serve}. Bir hata varsa yemeğin baştan yapılmasını isterim.
    blanks:
      - id: ask
        label:
          tr: ilk adımınız
          en: your first step
        choices:
          - text: ask exactly what she can't eat
            tr: tam olarak neyi yiyemediğini sorarım
          - text: ask if she has any other allergies
            tr: başka alerjisi olup olmadığını sorarım
          - text: repeat it to be sure that I understand
            tr: doğru anladığımdan emin olmak için tekrar ederim
      - id: who
        label:
          tr: kime bildirdiğiniz
          en: who you tell
        choices:
          - text: the chef
            tr: şefe
          - text: the chef and my head waiter
            tr: şefe ve şef garsona
          - text: the kitchen and my manager
            tr: mutfağa ve müdürüme
      - id: serve
        label:
          tr: servis ederken yaptığınız
          en: how you serve it
        choices:
          - text: carry it separately
            tr: tabağı ayrı taşırım
          - text: check it with the chef again
            tr: şefle birlikte yeniden kontrol ederim
          - text: take it to the guest myself
            tr: misafire kendim götürürüm
  - id: restaurant-selling
    position: restaurant
    text: How would you sell a bottle of wine or a special dish?
    tr: Bir şişe şarabı ya da özel bir yemeği nasıl satarsınız?
    en: Explain how you get guests to order something extra.
    voice: male
    note:
      tr: Baskı yapmadan satış yapabildiğinizi görmek ister. Önce sorduğunuzu, sonra önerdiğinizi anlatın ve misafire söyleyeceğiniz gerçek bir cümleyi örnek verin.
      en: The interviewer wants to see that you can sell without pushing. Say that you ask first and suggest second, and give a real sentence that you would say to a guest.
    modelAnswer:
      text: For me, good selling is good advice. First, I need to know the menu and the wine list well. Then I ask the guests what they like, and I listen. For example, if two guests order fish, I say, "We have a fresh, dry white wine that goes very well with sea bass. Would you like to try it?" If they both want two glasses, I explain that a bottle is better value. I always tell them the price. And if they say no, I smile and don't ask again. A happy guest will come back tomorrow. That is worth more than one sale.
      tr: Bence iyi satış, iyi tavsiye demektir. Önce menüyü ve şarap listesini iyi bilmem gerekir. Sonra misafirlere neyi sevdiklerini sorar, onları dinlerim. Örneğin iki misafir balık söylerse "Levrekle çok iyi giden, ferah, sek bir beyaz şarabımız var. Denemek ister misiniz?" derim. İkisi de ikişer kadeh istiyorsa şişenin daha hesaplı olduğunu anlatırım. Fiyatı her zaman söylerim. Hayır derlerse gülümser, bir daha sormam. Mutlu misafir yarın yine gelir. Bu, tek bir satıştan daha değerlidir.
    followUp:
      text: Which wine would you recommend with a steak, and why?
      tr: Bifteğin yanına hangi şarabı önerirsiniz, neden?
    frame:
      text: First, I {first}. Then I make one clear suggestion. For example, I say, "{line}" I always tell the guest the price. If the answer is no, I {no}.
      tr: 'Önce {first}. Sonra tek ve net bir öneride bulunurum. Örneğin şöyle derim: "{line}" Fiyatı misafire her zaman söylerim. Yanıt hayırsa {no}.'
    blanks:
      - id: first
        label:
          tr: ilk adımınız
          en: your first step
        choices:
          - text: ask the guests what they like
            tr: misafirlere neyi sevdiklerini sorarım
          - text: look at what they have ordered
            tr: ne sipariş ettiklerine bakarım
          - text: ask if they are celebrating something
            tr: bir şey kutlayıp kutlamadıklarını sorarım
      - id: line
        label:
          tr: örnek cümleniz
          en: your example
        choices:
          - text: This dry white wine goes very well with your fish.
            tr: Bu sek beyaz şarap balığınızla çok iyi gider.
          - text: The lamb is our chef's special tonight.
            tr: Kuzu, bu akşam şefimizin özel yemeği.
          - text: How about a glass of champagne to start?
            tr: Başlangıç için bir kadeh şampanyaya ne dersiniz?
          - text: Our chocolate cake is perfect for sharing.
            tr: Çikolatalı pastamız paylaşmak için ideal.
      - id: "no"
        label:
          tr: reddedilince yaptığınız
          en: what you do after a no
        choices:
          - text: smile and don't push
            tr: gülümser, ısrar etmem
          - text: give the same good service
            tr: aynı özenle servis yaparım
          - text: thank them and take the order
            tr: teşekkür edip siparişi alırım
  - id: restaurant-dish-sent-back
    position: restaurant
    text: A guest says that his steak is cold and overcooked. How do you handle it?
    tr: Bir misafir bifteğinin soğuk ve fazla pişmiş olduğunu söylüyor. Ne yaparsınız?
    en: Explain what you do when a guest is unhappy with a dish.
    voice: female
    note:
      tr: "Tartışmadığınızı ve mutfağı suçlamadığınızı duymak ister. Sıra şudur: dinleyin, özür dileyin, çözün, amirinize bildirin, sonra yeniden sorun."
      en: "The interviewer wants to hear that you don't argue or blame the kitchen. The order is: listen, apologize, solve it, tell your manager and check back."
    modelAnswer:
      text: I listen to him, and I say that I am sorry. I don't argue, and I never blame the kitchen. I take the plate away and ask if he would like a new steak or a different dish. I check how he wants it cooked, and I tell him honestly how long it will take. Then I explain the problem to the chef and inform my head waiter. While he waits, I offer some bread or a small salad. I bring the new steak myself, and I come back a minute later to ask if it is right. I want him to remember how well we solved the problem, not the problem itself.
      tr: Onu dinler ve özür dilerim. Tartışmam, mutfağı da asla suçlamam. Tabağı alır, yeni bir biftek mi yoksa başka bir yemek mi istediğini sorarım. Nasıl pişmesini istediğini teyit eder, ne kadar süreceğini dürüstçe söylerim. Sonra sorunu şefe anlatır, şef garsona haber veririm. Beklerken ekmek ya da küçük bir salata teklif ederim. Yeni bifteği kendim getirir, bir dakika sonra gelip istediği gibi olmuş mu diye sorarım. Sorunu değil, onu ne kadar iyi çözdüğümüzü hatırlamasını isterim.
    followUp:
      text: What if he is still not happy with the second steak?
      tr: Ya ikinci bifteği de beğenmezse?
    frame:
      text: I listen, and I say, "{sorry}" I take the plate away and offer {offer}. Then I tell the chef and my head waiter. While the guest waits, I {wait}. Afterward, I check that he is happy.
      tr: 'Dinler ve şöyle derim: "{sorry}" Tabağı alır ve {offer} teklif ederim. Sonra şefe ve şef garsona haber veririm. Misafir beklerken {wait}. Ardından memnun kalıp kalmadığını sorarım.'
    blanks:
      - id: sorry
        label:
          tr: özür cümleniz
          en: your apology
        choices:
          - text: I'm very sorry about that, sir.
            tr: Bunun için çok özür dilerim efendim.
          - text: I'm sorry. Thank you for telling me.
            tr: Özür dilerim. Söylediğiniz için teşekkürler.
          - text: I apologize. Let me fix that right away.
            tr: Özür dilerim. Hemen düzelteyim.
      - id: offer
        label:
          tr: çözümünüz
          en: your solution
        choices:
          - text: a new steak
            tr: yeni bir biftek
          - text: a new steak or a different dish
            tr: yeni bir biftek ya da başka bir yemek
          - text: a dish that is ready quickly
            tr: çabuk hazırlanan bir yemek
      - id: wait
        label:
          tr: beklerken yaptığınız
          en: what you do meanwhile
        choices:
          - text: bring some bread or a salad
            tr: ekmek ya da salata getiririm
          - text: tell him how long it will take
            tr: ne kadar süreceğini söylerim
          - text: check on the order in the kitchen
            tr: siparişi mutfakta takip ederim
  - id: restaurant-full-section
    position: restaurant
    text: All your tables arrive at the same time. How do you manage?
    tr: Bütün masalarınız aynı anda geliyor. Nasıl yetişirsiniz?
    en: Explain how you work when your section is suddenly full.
    voice: male
    note:
      tr: Baskı altında öncelik belirleyip belirleyemediğinize bakar. Hazırlıktan, her masayı hemen selamlamaktan ve zamanında yardım istemekten söz edin.
      en: The interviewer checks that you can set priorities under pressure. Talk about preparation, greeting every table quickly and asking for help in time.
    modelAnswer:
      text: It starts before the doors open. If my station is fully prepared, I don't lose time later. When everyone arrives together, I greet each table quickly and say that I will be right with them. Guests don't mind waiting a little if they know that I have seen them. Then I bring water and menus to all the tables in one trip, and I take the orders one by one. I never walk to the kitchen with empty hands. If I see that I am falling behind, I ask my head waiter for help early, before the guests notice.
      tr: İş, kapılar açılmadan başlar. Postam tam hazırsa sonradan vakit kaybetmem. Herkes birlikte gelince her masayı kısaca selamlar, hemen ilgileneceğimi söylerim. Misafirler fark edildiklerini bilirlerse biraz beklemeyi dert etmez. Sonra bütün masalara suyu ve menüleri tek seferde götürür, siparişleri sırayla alırım. Mutfağa asla elim boş gitmem. Geride kaldığımı görürsem misafirler fark etmeden, erkenden şef garsondan yardım isterim.
    followUp:
      text: Which table would you go to first, and why?
      tr: Önce hangi masaya giderdiniz, neden?
    frame:
      text: Before service, I {prepare}. When the guests arrive, I greet every table quickly. To save time, I {save}. I start with {priority}. If I fall behind, I ask for help early.
      tr: Servisten önce {prepare}. Misafirler gelince her masayı kısaca selamlarım. Zaman kazanmak için {save}. İşe {priority} başlarım. Geride kalırsam erkenden yardım isterim.
    blanks:
      - id: prepare
        label:
          tr: hazırlığınız
          en: your preparation
        choices:
          - text: prepare my station completely
            tr: postamı eksiksiz hazırlarım
          - text: check the reservations
            tr: rezervasyonlara bakarım
          - text: make a plan with my colleagues
            tr: iş arkadaşlarımla plan yaparım
      - id: save
        label:
          tr: zaman kazanma yolunuz
          en: how you save time
        choices:
          - text: bring water to all the tables in one trip
            tr: bütün masalara suyu tek seferde götürürüm
          - text: never walk with empty hands
            tr: asla elim boş yürümem
          - text: write everything down clearly
            tr: her şeyi açıkça not ederim
      - id: priority
        label:
          tr: önceliğiniz
          en: your priority
        choices:
          - text: the table that sat down first
            tr: ilk oturan masadan
          - text: families with small children
            tr: küçük çocuklu ailelerden
          - text: guests who are in a hurry
            tr: acelesi olan misafirlerden
  - id: bar-experience
    position: bar
    text: What kind of bars have you worked in?
    tr: Ne tür barlarda çalıştınız?
    en: Tell me about your jobs behind a bar.
    voice: male
    note:
      tr: Barın türünü, yoğunluğunu ve kendi hazırladığınız içecekleri öğrenmek ister. Abartmayın; ardından bir tarif sorabilir.
      en: The interviewer wants the kind of bar, how busy it was and what you made yourself. Don't exaggerate, because a recipe question may follow.
    modelAnswer:
      text: I have worked in two very different bars. My first job was at the pool bar of a large resort. It was very busy, and we served about five hundred drinks a day, so I learned to work fast and keep my station clean. For the last two years, I have been in the lobby bar of a city hotel. There I make classic cocktails and coffee, serve wine and handle payments. I know about thirty recipes by heart. I also count the stock every week. What I enjoy most is talking with the guests at the counter.
      tr: Birbirinden çok farklı iki barda çalıştım. İlk işim büyük bir tatil köyünün havuz barındaydı. Çok yoğundu, günde yaklaşık beş yüz içecek veriyorduk; böylece hızlı çalışmayı ve tezgâhımı temiz tutmayı öğrendim. Son iki yıldır bir şehir otelinin lobi barındayım. Orada klasik kokteyller ve kahve hazırlıyor, şarap servisi yapıyor, ödeme alıyorum. Otuz kadar tarifi ezbere biliyorum. Her hafta stok sayımı da yapıyorum. En çok barda oturan misafirlerle sohbet etmeyi seviyorum.
    followUp:
      text: Which drinks can you make without looking at a recipe?
      tr: Hangi içecekleri tarife bakmadan yapabilirsiniz?
    frame:
      text: "{experience} I can prepare {drinks}. I also know how to {skill}. What I like most about bar work is {like}. I would like to learn more about {learn}."
      tr: "{experience} Hazırlayabildiğim içecekler arasında {drinks} var. Ayrıca {skill} biliyorum. Bar işinin en sevdiğim yanı {like}. İleride {learn} hakkında daha çok şey öğrenmek isterim."
    blanks:
      - id: experience
        label:
          tr: deneyiminiz
          en: your experience
        choices:
          - text: I haven't worked in a bar yet, but I practice at home.
            tr: Henüz barda çalışmadım ama evde pratik yapıyorum.
          - text: I have completed a bartending course.
            tr: Barmenlik kursunu bitirdim.
          - text: I have worked as a bar assistant.
            tr: Bar komisi olarak çalıştım.
          - text: I have worked in a coffee shop.
            tr: Bir kahvecide çalıştım.
          - text: I have worked at a busy pool bar.
            tr: Yoğun bir havuz barında çalıştım.
          - text: I have worked in hotel bars for several years.
            tr: Birkaç yıldır otel barlarında çalışıyorum.
          - text: I have worked in a cocktail bar.
            tr: Bir kokteyl barında çalıştım.
      - id: drinks
        label:
          tr: hazırladığınız içecekler
          en: drinks that you can make
        choices:
          - text: coffee and simple mixed drinks
            tr: kahve ve basit karışımlar
          - text: about ten classic cocktails
            tr: on kadar klasik kokteyl
          - text: more than thirty cocktails
            tr: otuzdan fazla kokteyl
      - id: skill
        label:
          tr: bir beceriniz
          en: a skill
        choices:
          - text: keep a work area clean
            tr: çalışma alanını temiz tutmayı
          - text: pour draft beer and change a keg
            tr: fıçıdan bira doldurmayı ve fıçı değiştirmeyi
          - text: open and serve wine
            tr: şarap açıp servis etmeyi
          - text: count stock and handle payments
            tr: stok saymayı ve ödeme almayı
      - id: like
        label:
          tr: sevdiğiniz yanı
          en: what you like
        choices:
          - text: talking with guests
            tr: misafirlerle sohbet etmek
          - text: creating new drinks
            tr: yeni içecekler yaratmak
          - text: the energy of a busy night
            tr: yoğun bir gecenin enerjisi
      - id: learn
        label:
          tr: öğrenmek istediğiniz
          en: what you want to learn
        choices:
          - text: wine
            tr: şarap
          - text: whiskey
            tr: viski
          - text: modern cocktails
            tr: modern kokteyller
          - text: coffee
            tr: kahve
  - id: bar-recipe
    position: bar
    text: Choose a classic cocktail and tell me how you make it.
    tr: Klasik bir kokteyl seçin ve nasıl yaptığınızı anlatın.
    en: Give me the recipe for a well-known drink.
    voice: female
    note:
      tr: "Dört şeyi dinler: malzemeler ve ölçüler, yöntem, bardak, süsleme. Çok iyi bildiğiniz bir içkiyi seçin. Ölçüler bardan bara değişir; işletmenin reçetesine uyacağınızı ekleyin."
      en: "The interviewer listens for four things: ingredients with measures, method, glass and garnish. Choose a drink that you know very well. Measures differ between bars, so add that you follow the house recipe."
    modelAnswer:
      text: I'll choose the mojito, because guests order it so often. I start with a clean highball glass. I put in about eight mint leaves, two teaspoons of sugar and twenty milliliters of fresh lime juice. I press the mint gently, because it gets bitter if you crush it. Then I add forty-five milliliters of white rum and fill the glass with ice. I stir it and top it up with soda water. The garnish is fresh mint and a slice of lime. I always use a jigger, and of course I follow the recipe of the bar where I work.
      tr: Mojitoyu seçiyorum, çünkü misafirler onu çok sık istiyor. Temiz bir uzun bardakla başlarım. İçine sekiz kadar nane yaprağı, iki çay kaşığı şeker ve yirmi mililitre taze misket limonu suyu koyarım. Naneye hafifçe bastırırım, çünkü ezilirse acılaşır. Sonra kırk beş mililitre beyaz rom ekler, bardağı buzla doldururum. Karıştırır, üzerini sodayla tamamlarım. Süslemesi taze nane ve bir dilim misket limonudur. Her zaman ölçek kullanır, elbette çalıştığım barın reçetesine uyarım.
    followUp:
      text: When do you shake a cocktail, and when do you stir it?
      tr: Bir kokteyli ne zaman çalkalar, ne zaman karıştırırsınız?
    frame:
      text: I'll choose a drink that {why}. Before I start, I {before}. {recipe} I always {habit}.
      tr: Seçtiğim içki, {why} bir kokteyl. Başlamadan önce {before}. {recipe} Her zaman {habit}.
    blanks:
      - id: why
        label:
          tr: seçme nedeniniz
          en: why you chose it
        choices:
          - text: guests often order
            tr: misafirlerin sık istediği
          - text: I know very well
            tr: çok iyi bildiğim
          - text: I have practiced many times
            tr: defalarca denediğim
      - id: before
        label:
          tr: hazırlığınız
          en: your preparation
        choices:
          - text: check that the glass is clean
            tr: bardağın temiz olduğuna bakarım
          - text: chill the glass
            tr: bardağı soğuturum
          - text: get all the ingredients ready
            tr: bütün malzemeleri hazırlarım
      - id: recipe
        label:
          tr: tarifiniz
          en: your recipe
        choices:
          - text: For a mojito, I press mint with sugar and lime juice in a highball glass. Then I add white rum, ice and soda water, and I garnish it with mint.
            tr: Mojito için uzun bardakta naneyi şeker ve misket limonu suyuyla hafifçe ezerim. Sonra beyaz rom, buz ve soda ekler, naneyle süslerim.
          - text: For a margarita, I shake tequila, orange liqueur and lime juice with ice. Then I strain it into a glass with salt on the rim.
            tr: Margarita için tekila, portakal likörü ve misket limonu suyunu buzla çalkalarım. Sonra kenarı tuzlanmış bardağa süzerim.
          - text: For a negroni, I stir equal parts of gin, sweet vermouth and red bitter liqueur with ice. I serve it in a rocks glass with a slice of orange.
            tr: Negroni için eşit ölçüde cin, tatlı vermut ve kırmızı acı likörü buzla karıştırırım. Kısa bardakta, bir dilim portakalla servis ederim.
          - text: For a dry martini, I stir gin and a little dry vermouth with ice. Then I strain it into a cold martini glass and add an olive.
            tr: Sek martini için cini biraz sek vermut ve buzla karıştırırım. Sonra soğuk martini kadehine süzer, bir zeytin eklerim.
      - id: habit
        label:
          tr: alışkanlığınız
          en: a good habit
        choices:
          - text: measure with a jigger
            tr: ölçek kullanırım
          - text: follow the house recipe
            tr: işletmenin reçetesine uyarım
          - text: use fresh ice
            tr: taze buz kullanırım
  - id: bar-refusing-service
    position: bar
    text: A guest has had too much to drink and wants another one. What do you do?
    tr: Bir misafir fazla içmiş ve bir içki daha istiyor. Ne yaparsınız?
    en: Explain how you stop serving someone who is drunk.
    voice: male
    note:
      tr: Bahşiş ya da baskı yüzünden kuralı çiğnemeyeceğinizi duymak ister. Kibarca reddedin, alkolsüz bir şey önerin, amirinize bildirin ve misafirin güvenliğini düşünün.
      en: The interviewer wants to hear that tips or pressure won't make you break the rule. Refuse politely, offer something without alcohol, tell your manager and think of the guest's safety.
    modelAnswer:
      text: I don't serve him any more alcohol, even if he is a very good customer. I speak to him quietly, so that he isn't embarrassed in front of other people. I never use the word drunk. I say, "I'm sorry, sir, I can't serve you another one tonight. May I bring you some water or something to eat?" Then I tell my manager and the other bartenders, and I write it in the logbook. I also make sure that he gets to his room safely. If he becomes aggressive, I stay calm and call security.
      tr: Çok iyi bir müşteri olsa bile ona daha fazla alkol vermem. Başkalarının önünde mahcup olmasın diye onunla alçak sesle konuşurum. "Sarhoş" sözcüğünü asla kullanmam. "Üzgünüm efendim, bu gece size bir tane daha veremem. Su ya da yiyecek bir şey getireyim mi?" derim. Sonra müdürüme ve diğer barmenlere haber verir, kayıt defterine yazarım. Odasına güvenle ulaşmasını da sağlarım. Saldırganlaşırsa sakin kalır, güvenliği çağırırım.
    followUp:
      text: What if his friend orders the drink for him?
      tr: Ya içkiyi onun için arkadaşı isterse?
    frame:
      text: I don't serve the guest any more alcohol. I stay {manner}, and I say, "{line}" I offer {offer} instead. Then I tell my manager. I also {safety}.
      tr: 'Misafire daha fazla alkol vermem. Ona karşı {manner} davranır ve şöyle derim: "{line}" İçki yerine {offer} teklif ederim. Sonra müdürüme haber veririm. Ayrıca {safety}.'
    blanks:
      - id: manner
        label:
          tr: tavrınız
          en: your manner
        choices:
          - text: calm and polite
            tr: sakin ve kibar
          - text: friendly but firm
            tr: güler yüzlü ama kararlı
          - text: quiet and respectful
            tr: ölçülü ve saygılı
      - id: line
        label:
          tr: ret cümleniz
          en: your refusal
        choices:
          - text: I'm sorry, I can't serve you another one tonight.
            tr: Üzgünüm, bu gece size bir tane daha veremem.
          - text: I'm afraid that was the last one for today.
            tr: Maalesef bugünlük sonuncusu oydu.
          - text: For your safety, I have to stop here.
            tr: Güvenliğiniz için burada durmam gerekiyor.
      - id: offer
        label:
          tr: öneriniz
          en: your offer
        choices:
          - text: water or coffee
            tr: su ya da kahve
          - text: a soft drink
            tr: alkolsüz bir içecek
          - text: something to eat
            tr: yiyecek bir şey
      - id: safety
        label:
          tr: son adımınız
          en: your last step
        choices:
          - text: make sure that the guest gets back safely
            tr: misafirin güvenle dönmesini sağlarım
          - text: warn the other bartenders
            tr: diğer barmenleri uyarırım
          - text: write it in the logbook
            tr: durumu kayıt defterine yazarım
  - id: bar-age-check
    position: bar
    text: A young-looking guest orders a beer. What do you do?
    tr: Genç görünen bir misafir bira istiyor. Ne yaparsınız?
    en: Explain how you check a guest's age.
    voice: female
    note:
      tr: Şüphe duyduğunuzda her seferinde kimlik sorduğunuzu duymak ister. Yaş sınırı ülkeye ve şirkete göre değişir; kuralı öğrenip istisnasız uygulayacağınızı söyleyin.
      en: The interviewer wants to hear that you ask for ID whenever you are unsure. The age limit depends on the country and the company, so say that you learn the rule and make no exceptions.
    modelAnswer:
      text: If I am not sure about a guest's age, I always check. I smile and say, "Of course. May I see your ID first, please?" I look at the date of birth, and I compare the photo with the person. The age limit can be eighteen or twenty-one, so I learn the company's rule on my first day. If the guest is too young or has no ID, I politely say no and offer a drink without alcohol. I make no exceptions, even when the bar is busy. If the guest argues, I call my manager. It is better to lose a sale than to break the law.
      tr: Misafirin yaşından emin değilsem her zaman kontrol ederim. Gülümseyerek "Tabii. Önce kimliğinizi görebilir miyim?" derim. Doğum tarihine bakar, fotoğrafı kişiyle karşılaştırırım. Yaş sınırı on sekiz de olabilir yirmi bir de; bu yüzden şirketin kuralını ilk günden öğrenirim. Misafirin yaşı tutmuyorsa ya da kimliği yoksa kibarca hayır der, alkolsüz bir içecek öneririm. Bar yoğun olsa bile istisna yapmam. Misafir tartışırsa müdürümü çağırırım. Bir satışı kaçırmak, yasayı çiğnemekten iyidir.
    followUp:
      text: What if his father says that it's okay?
      tr: Ya babası sorun olmadığını söylerse?
    frame:
      text: If I am not sure about the age, I always ask for ID. I say, "{line}" Then I check {check}. If the guest is too young or has no ID, I say no and offer {offer}. I make no exceptions because {why}.
      tr: 'Yaşından emin değilsem her zaman kimlik isterim. Şöyle derim: "{line}" Sonra {check} kontrol ederim. Misafirin yaşı tutmuyorsa ya da kimliği yoksa hayır der ve {offer} öneririm. İstisna yapmam çünkü {why}.'
    blanks:
      - id: line
        label:
          tr: kimlik isteme cümleniz
          en: how you ask
        choices:
          - text: May I see your ID, please?
            tr: Kimliğinizi görebilir miyim?
          - text: Could you show me a photo ID first?
            tr: Önce fotoğraflı bir kimlik gösterebilir misiniz?
          - text: Sorry, I have to check your age first.
            tr: Kusura bakmayın, önce yaşınızı kontrol etmem gerekiyor.
      - id: check
        label:
          tr: kontrol ettiğiniz
          en: what you check
        choices:
          - text: the date of birth
            tr: doğum tarihini
          - text: the photo and the date of birth
            tr: fotoğrafı ve doğum tarihini
          - text: the ID and the age in our system
            tr: kimliği ve sistemdeki yaşını
      - id: offer
        label:
          tr: öneriniz
          en: your offer
        choices:
          - text: a mocktail
            tr: alkolsüz bir kokteyl
          - text: a soft drink
            tr: bir meşrubat
          - text: a fresh juice
            tr: taze meyve suyu
      - id: why
        label:
          tr: nedeniniz
          en: your reason
        choices:
          - text: it is the law
            tr: yasa böyle
          - text: the guest's safety comes first
            tr: misafirin güvenliği her şeyden önce gelir
          - text: I am responsible for every drink that I serve
            tr: verdiğim her içkiden ben sorumluyum
  - id: bar-recommending
    position: bar
    text: A guest doesn't know what to drink. How do you help?
    tr: Bir misafir ne içeceğine karar veremiyor. Nasıl yardımcı olursunuz?
    en: Explain how you recommend and sell a drink.
    voice: male
    note:
      tr: Sohbet ve satış becerinize bakar. Bir iki soru sorduğunuzu, sonra belirli bir içki önerdiğinizi anlatın. Daha pahalı bir marka önerirken fiyatı da söyleyin.
      en: The interviewer is testing your conversation and your selling. Say that you ask a question or two and then suggest one drink. Give the price when you offer a better brand.
    modelAnswer:
      text: 'I enjoy that moment, because it starts a conversation. I ask two easy questions: "Which spirit do you usually like?" and "Do you prefer sweet, sour or bitter?" Then I suggest one or two drinks, not the whole menu. For example, if she likes gin and something fresh, I suggest a gin and tonic with cucumber. I may also offer a premium gin, and I tell her the price. After the first sip, I ask if she likes it. And I remember her choice, so the next evening I can offer it before she asks.'
      tr: 'O anı severim, çünkü bir sohbet başlatır. İki kolay soru sorarım: "Genelde hangi içkiyi seversiniz?" ve "Tatlı mı, ekşi mi, acımsı mı tercih edersiniz?" Sonra bütün menüyü değil, bir iki içki öneririm. Örneğin cin ve ferah bir şey seviyorsa salatalıklı cin tonik öneririm. Üst sınıf bir cin de teklif edebilirim; fiyatını da söylerim. İlk yudumdan sonra beğenip beğenmediğini sorarım. Seçimini de aklımda tutarım; böylece ertesi akşam o istemeden önerebilirim.'
    followUp:
      text: What would you suggest to a guest who doesn't drink alcohol?
      tr: Alkol kullanmayan bir misafire ne önerirdiniz?
    frame:
      text: 'I start with an easy question: "{question}" Then I suggest one or two drinks. For example, {example}. I may also offer {extra}, and I give the price. Afterward, I {after}.'
      tr: 'Kolay bir soruyla başlarım: "{question}" Sonra bir iki içecek öneririm. Örneğin {example}. Ayrıca {extra} teklif edebilirim; fiyatını da söylerim. Ardından {after}.'
    blanks:
      - id: question
        label:
          tr: ilk sorunuz
          en: your first question
        choices:
          - text: What do you usually drink?
            tr: Genelde ne içersiniz?
          - text: Do you prefer sweet, sour or bitter?
            tr: Tatlı mı, ekşi mi, acımsı mı tercih edersiniz?
          - text: Would you like something light or strong?
            tr: Hafif bir şey mi istersiniz, sert mi?
      - id: example
        label:
          tr: örneğiniz
          en: your example
        choices:
          - text: on a hot day I suggest a mojito
            tr: sıcak bir günde mojito öneririm
          - text: before dinner I suggest a glass of sparkling wine
            tr: yemekten önce bir kadeh köpüklü şarap öneririm
          - text: for a coffee lover I suggest an espresso martini
            tr: kahve sevene espresso martini öneririm
      - id: extra
        label:
          tr: ek teklifiniz
          en: something extra
        choices:
          - text: a premium brand
            tr: üst sınıf bir marka
          - text: the cocktail of the day
            tr: günün kokteylini
          - text: a snack to go with it
            tr: yanına bir atıştırmalık
      - id: after
        label:
          tr: sonra yaptığınız
          en: what you do next
        choices:
          - text: ask if the guest likes it
            tr: beğenip beğenmediğini sorarım
          - text: remember the choice for next time
            tr: seçimini bir dahaki sefer için aklımda tutarım
          - text: tell the guest a little about the drink
            tr: misafire içkiyi kısaca anlatırım
  - id: bar-rush
    position: bar
    text: How do you keep up when the bar is very busy?
    tr: Bar çok yoğunken işe nasıl yetişirsiniz?
    en: Explain how you work fast without making mistakes.
    voice: female
    note:
      tr: Hızın hazırlıktan geldiğini bildiğinizi görmek ister. Yoğunlukta da ölçü kullandığınızı, her içkiyi sisteme girdiğinizi ve temiz çalıştığınızı söyleyin.
      en: The interviewer wants to see that your speed comes from preparation. Say that even in a rush you measure, record every drink and work cleanly.
    modelAnswer:
      text: Speed comes from good preparation. Before we open, I fill the ice, cut the fruit and put every bottle in its place, so I don't have to look for anything. When the bar is full, I make eye contact with the people who are waiting, and I serve them in order. I take two or three orders together and make the same drinks at the same time. But there are things that I never skip. I measure every drink, I put it into the system right away, and I clean as I go. And I keep talking to my team. When we help each other, a busy night can be fun.
      tr: Hız, iyi hazırlıktan gelir. Açmadan önce buzu doldurur, meyveleri keser, her şişeyi yerine koyarım; böylece hiçbir şeyi aramam gerekmez. Bar doluyken bekleyenlerle göz teması kurar, sırayla servis yaparım. İki üç siparişi birlikte alır, aynı içkileri aynı anda hazırlarım. Ama asla atlamadığım şeyler vardır. Her içkiyi ölçer, hemen sisteme girer, çalışırken bir yandan temizlerim. Ekibimle de sürekli haberleşirim. Birbirimize yardım edince yoğun bir gece keyifli bile olabilir.
    followUp:
      text: A glass breaks over the ice bin in the middle of the rush. What do you do?
      tr: En yoğun anda buz haznesinin üzerinde bir bardak kırılıyor. Ne yaparsınız?
    frame:
      text: Before we open, I {prepare}. When people are waiting, I {waiting}. To work faster, I {faster}. Even in a rush, I always {never}.
      tr: Açmadan önce {prepare}. Bekleyenler varsa {waiting}. Daha hızlı çalışmak için {faster}. En yoğun anda bile mutlaka {never}.
    blanks:
      - id: prepare
        label:
          tr: hazırlığınız
          en: your preparation
        choices:
          - text: fill the ice and cut the fruit
            tr: buzu doldurur, meyveleri keserim
          - text: put every bottle in its place
            tr: her şişeyi yerine koyarım
          - text: check the stock and the glasses
            tr: stoku ve bardakları kontrol ederim
      - id: waiting
        label:
          tr: bekleyenlere yaptığınız
          en: what you do for waiting guests
        choices:
          - text: make eye contact and smile
            tr: göz teması kurup gülümserim
          - text: serve them in order
            tr: sırayla servis yaparım
          - text: tell them that I will be right with them
            tr: hemen ilgileneceğimi söylerim
      - id: faster
        label:
          tr: hızlanma yolunuz
          en: how you work faster
        choices:
          - text: take several orders together
            tr: birkaç siparişi birlikte alırım
          - text: make the same drinks at the same time
            tr: aynı içkileri aynı anda hazırlarım
          - text: share the jobs with my colleagues
            tr: işleri arkadaşlarımla paylaşırım
      - id: never
        label:
          tr: atlamadığınız şey
          en: what you never skip
        choices:
          - text: measure every drink
            tr: her içkiyi ölçerim
          - text: put every order into the system
            tr: her siparişi sisteme girerim
          - text: keep my station clean
            tr: tezgâhımı temiz tutarım
  - id: galley-experience
    position: galley
    text: Which kitchen sections have you worked in, and for how many guests?
    tr: Mutfağın hangi bölümlerinde, kaç kişilik serviste çalıştınız?
    en: Tell me about your kitchen jobs and how big they were.
    voice: female
    note:
      tr: Sizi hangi bölüme ve kademeye yerleştireceğini anlamak ister. Unvanınızı, bölümünüzü ve kişi sayısını söyleyin. Deneme pişirmesi olabilir; abartmayın.
      en: The interviewer is deciding which section and rank suit you. Give your title, your section and the number of covers. There may be a cooking test, so don't exaggerate.
    modelAnswer:
      text: I have worked in hotel kitchens for five years. I started as a commis in the cold section, where I made salads and Turkish starters. After two seasons, I moved to the hot line. Now I work on the grill at a large resort, and we cook for about eight hundred guests every evening. I prepare the meat and fish, make the basic sauces and keep the temperature records for my section. I have also cooked in front of guests at the buffet. I am strongest on the grill, and I would like to learn more about pastry.
      tr: Beş yıldır otel mutfaklarında çalışıyorum. Soğuk bölümde komi olarak başladım; orada salata ve meze hazırlıyordum. İki sezon sonra sıcak bölüme geçtim. Şimdi büyük bir tatil köyünde ızgaradayım ve her akşam yaklaşık sekiz yüz misafire yemek çıkarıyoruz. Eti ve balığı hazırlıyor, temel sosları yapıyor, bölümümün sıcaklık kayıtlarını tutuyorum. Büfede misafirlerin önünde de yemek pişirdim. En iyi olduğum yer ızgara; pastacılığı ise daha çok öğrenmek isterim.
    followUp:
      text: Which section do you find the most difficult?
      tr: En çok hangi bölümde zorlanırsınız?
    frame:
      text: "{experience} {volume} I am good at {skill}. I would like to learn more about {learn}. I am happy to work wherever the chef needs me."
      tr: "{experience} {volume} Özellikle {skill} konusunda iyiyim. İleride {learn} hakkında daha çok şey öğrenmek isterim. Şef nerede ihtiyaç duyarsa orada seve seve çalışırım."
    blanks:
      - id: experience
        label:
          tr: deneyiminiz
          en: your experience
        choices:
          - text: I haven't worked in a professional kitchen yet.
            tr: Henüz profesyonel bir mutfakta çalışmadım.
          - text: I did my internship in a hotel kitchen.
            tr: Stajımı bir otel mutfağında yaptım.
          - text: I have worked as a dishwasher and kitchen helper.
            tr: Bulaşıkçı ve mutfak yardımcısı olarak çalıştım.
          - text: I have worked in the cold section.
            tr: Soğuk bölümde çalıştım.
          - text: I have worked on the hot line and the grill.
            tr: Sıcak bölümde ve ızgarada çalıştım.
          - text: I have worked in the pastry section.
            tr: Pastane bölümünde çalıştım.
          - text: I have led a section as chef de partie.
            tr: Kısım şefi olarak bir bölümü yönettim.
      - id: volume
        label:
          tr: kişi sayısı
          en: how many guests
        choices:
          - text: So far, I have cooked for family and friends.
            tr: Şimdiye kadar ailem ve arkadaşlarım için yemek yaptım.
          - text: We served about one hundred guests a day.
            tr: Günde yaklaşık yüz misafire yemek çıkarıyorduk.
          - text: We served about five hundred guests a day.
            tr: Günde yaklaşık beş yüz misafire yemek çıkarıyorduk.
          - text: We served more than a thousand guests a day.
            tr: Günde binden fazla misafire yemek çıkarıyorduk.
      - id: skill
        label:
          tr: iyi olduğunuz iş
          en: what you do well
        choices:
          - text: preparing vegetables
            tr: sebze hazırlığı
          - text: making soups and sauces
            tr: çorba ve sos yapımı
          - text: cooking meat and fish
            tr: et ve balık pişirme
          - text: baking
            tr: hamur işleri
          - text: keeping things clean and organized
            tr: temizlik ve düzen
      - id: learn
        label:
          tr: öğrenmek istediğiniz
          en: what you want to learn
        choices:
          - text: international cooking
            tr: dünya mutfakları
          - text: desserts
            tr: tatlılar
          - text: plating
            tr: tabak sunumu
          - text: menu planning
            tr: menü planlama
  - id: galley-temperatures
    position: galley
    text: Which food temperatures do you need to know?
    tr: Hangi gıda sıcaklıklarını bilmeniz gerekir?
    en: Tell me the safe limits for storing and cooking food.
    voice: male
    note:
      tr: Sayı duymak ister. Buradakiler ABD limanlarına uğrayan gemilerin sınırlarıdır; Avrupa'da sıcak tutma sınırı çoğunlukla 60 °C ya da üzeridir. Ölçüp kaydettiğinizi ve şirketin planına uyduğunuzu ekleyin.
      en: The interviewer wants numbers. These are the limits on ships that call at US ports; in Europe hot holding is often 60 °C or more. Add that you measure, record and follow the company's plan.
    modelAnswer:
      text: I keep cold food at five degrees Celsius or below, and hot food at fifty-seven or above. Between those numbers, bacteria grow quickly. Chicken must reach seventy-four degrees in the center, and so must food that we reheat. When I cool something, it has to go down to twenty-one degrees in two hours, and to five degrees in four more. I never guess. I use a clean probe thermometer, and I write the real number in the log. Some countries have different limits, so I always check the company's food safety plan.
      tr: Soğuk yiyecekleri beş santigrat derecede ya da altında, sıcak yiyecekleri elli yedi derecede ya da üstünde tutarım. Bu iki değerin arasında bakteriler hızla ürer. Tavuğun ortası yetmiş dört dereceye ulaşmalıdır; yeniden ısıttığımız yemekler de öyle. Bir yemeği soğuturken iki saatte yirmi bir dereceye, sonraki dört saatte de beş dereceye inmesi gerekir. Asla tahmin yürütmem. Temiz bir saplama termometre kullanır, çizelgeye gerçek değeri yazarım. Bazı ülkelerde sınırlar farklıdır; bu yüzden her zaman şirketin gıda güvenliği planına bakarım.
    followUp:
      text: You find a fridge at ten degrees. What do you do?
      tr: Bir buzdolabını on derecede buldunuz. Ne yaparsınız?
    frame:
      text: Cold food must stay at five degrees Celsius or below. Hot food must stay at {hot} degrees or above. Chicken must reach seventy-four degrees in the center. To be sure, I {check}. If a temperature is wrong, I {action}. {training}
      tr: Soğuk yiyecekler beş santigrat derecede ya da altında kalmalıdır. Sıcak yiyecekler {hot} derecede ya da üstünde kalmalıdır. Tavuğun ortası yetmiş dört dereceye ulaşmalıdır. Emin olmak için {check}. Bir sıcaklık uygun değilse {action}. {training}
    blanks:
      - id: hot
        label:
          tr: öğrendiğiniz sıcak tutma sınırı
          en: the hot holding limit that you learned
        choices:
          - text: fifty-seven
            tr: elli yedi
          - text: sixty
            tr: altmış
          - text: sixty-three
            tr: altmış üç
          - text: sixty-five
            tr: altmış beş
      - id: check
        label:
          tr: nasıl kontrol ettiğiniz
          en: how you check
        choices:
          - text: use a clean probe thermometer
            tr: temiz bir saplama termometre kullanırım
          - text: measure in the thickest part
            tr: en kalın yerinden ölçerim
          - text: measure regularly and fill in the log
            tr: düzenli ölçüp çizelgeye yazarım
      - id: action
        label:
          tr: sorun varsa yaptığınız
          en: what you do about a problem
        choices:
          - text: tell the chef immediately
            tr: hemen şefe haber veririm
          - text: stop serving the food and report it
            tr: yemeği servisten çekip bildiririm
          - text: write down the real number and call the chef
            tr: gerçek değeri yazıp şefi çağırırım
      - id: training
        label:
          tr: hijyen eğitiminiz
          en: your hygiene training
        choices:
          - text: I have a food hygiene certificate.
            tr: Gıda hijyeni sertifikam var.
          - text: I have had HACCP training.
            tr: HACCP eğitimi aldım.
          - text: I have no certificate yet, but I am ready to take the course.
            tr: Henüz sertifikam yok ama kursa katılmaya hazırım.
  - id: galley-cross-contamination
    position: galley
    text: How do you prevent cross-contamination?
    tr: Çapraz bulaşmayı nasıl önlersiniz?
    en: Explain how you stop germs from moving between foods.
    voice: female
    note:
      tr: "Tanım değil, günlük alışkanlıklarınızı duymak ister: el yıkama, ayrı tahta ve bıçak, doğru depolama, temizleyip dezenfekte etme. Hastalığı bildirmek de yanıtın parçasıdır."
      en: "The interviewer wants your daily habits, not a definition: hand washing, separate boards and knives, correct storage, and sanitizing. Reporting illness is part of the answer too."
    modelAnswer:
      text: The main rule is to keep raw food and ready food apart. I use different cutting boards and knives for raw meat, fish and vegetables, and I follow the kitchen's color system. In the fridge, everything is covered and labeled, and raw meat always goes on the bottom shelf. I wash my hands for twenty seconds before I start and between jobs, and I change my gloves. After each job, I wash, rinse and sanitize my table. And if I have a stomach problem, I don't go into the kitchen. I report it right away.
      tr: Temel kural, çiğ gıdayı yemeye hazır gıdadan ayrı tutmaktır. Çiğ et, balık ve sebze için ayrı kesme tahtası ve bıçak kullanır, mutfağın renk düzenine uyarım. Buzdolabında her şey kapalı ve etiketlidir; çiğ et de her zaman en alt rafa konur. Başlamadan önce ve işler arasında ellerimi yirmi saniye yıkar, eldivenimi değiştiririm. Her işten sonra tezgâhımı yıkar, durular ve dezenfekte ederim. Midem ya da bağırsaklarım bozuksa mutfağa girmem. Durumu hemen bildiririm.
    followUp:
      text: You see a colleague cutting salad on the chicken board. What do you do?
      tr: Bir arkadaşınızın tavuk tahtasında salata doğradığını gördünüz. Ne yaparsınız?
    frame:
      text: I keep raw food and ready food apart. When I prepare food, I {prepare}. In the fridge, I {store}. I wash my hands {hands}. After each job, I clean and sanitize my table. If I am sick, I report it and stay out of the kitchen.
      tr: Çiğ gıdayı yemeye hazır gıdadan ayrı tutarım. Hazırlık yaparken {prepare}. Buzdolabında {store}. Ellerimi {hands} yıkarım. Her işten sonra tezgâhımı temizleyip dezenfekte ederim. Hastaysam bildirir, mutfağa girmem.
    blanks:
      - id: prepare
        label:
          tr: hazırlıkta yaptığınız
          en: what you do in preparation
        choices:
          - text: use separate boards and knives
            tr: ayrı tahta ve bıçak kullanırım
          - text: follow the color system for cutting boards
            tr: kesme tahtalarının renk düzenine uyarım
          - text: finish one product before I start the next
            tr: bir ürünü bitirmeden diğerine geçmem
      - id: store
        label:
          tr: depolamada yaptığınız
          en: how you store food
        choices:
          - text: put raw meat on the bottom shelf
            tr: çiğ eti en alt rafa koyarım
          - text: cover and label everything
            tr: her şeyi kapatıp etiketlerim
          - text: keep cooked food above raw food
            tr: pişmiş gıdayı çiğ gıdanın üstündeki rafta tutarım
      - id: hands
        label:
          tr: ellerinizi ne zaman yıkadığınız
          en: when you wash your hands
        choices:
          - text: before I start and between jobs
            tr: başlamadan önce ve işler arasında
          - text: every time I touch raw food
            tr: çiğ gıdaya her dokunduğumda
          - text: every time I change my gloves
            tr: her eldiven değiştirdiğimde
  - id: galley-allergy-order
    position: galley
    text: An allergy order comes in during service. How do you prepare it?
    tr: Servis sırasında alerjili bir misafirin siparişi geliyor. Nasıl hazırlarsınız?
    en: Explain how you cook safely for a guest with an allergy.
    voice: male
    note:
      tr: Yoğunlukta bile kestirme yola sapmadığınızı görmek ister. Etiketi kontrol ettiğinizi, temiz ekipman kullandığınızı ve şüphe varsa yemeği baştan yaptığınızı söyleyin.
      en: The interviewer wants to see that you take no shortcuts, even in a rush. Say that you check labels, use clean equipment and start again if there is any doubt.
    modelAnswer:
      text: First, I repeat the allergy to the chef, so that we both know I have understood. I check the recipe and the labels, because allergens can hide in sauces and stocks. Then I wash my hands, change my gloves and take a clean board, knife and pan. I prepare the dish away from the other food, and I don't use the shared fryer. When it is ready, I mark the plate and give it to the chef myself. If I think that it has touched the allergen, I throw it away and start again. It's better to be late than unsafe.
      tr: Önce alerjiyi şefe tekrar ederim; böylece anladığımdan ikimiz de emin oluruz. Reçeteye ve etiketlere bakarım, çünkü alerjenler soslarda ve et sularında gizlenebilir. Sonra ellerimi yıkar, eldivenimi değiştirir, temiz tahta, bıçak ve tava alırım. Yemeği diğer yiyeceklerden uzakta hazırlar, ortak fritözü kullanmam. Hazır olunca tabağı işaretler, şefe kendim veririm. Alerjene değdiğini düşünürsem atar, baştan yaparım. Geç kalmak, misafiri tehlikeye atmaktan iyidir.
    followUp:
      text: Which common allergens can you name?
      tr: Yaygın alerjenlerden hangilerini sayabilirsiniz?
    frame:
      text: First, I {confirm}. I check {check}. Then I wash my hands and take clean tools. While I cook, I {cook}. If I have any doubt, I tell the chef and start again.
      tr: Önce {confirm}. Ardından {check} kontrol ederim. Sonra ellerimi yıkar, temiz ekipman alırım. Pişirirken {cook}. En ufak şüphem olursa şefe söyler, baştan yaparım.
    blanks:
      - id: confirm
        label:
          tr: ilk adımınız
          en: your first step
        choices:
          - text: repeat the allergy to the chef
            tr: alerjiyi şefe tekrar ederim
          - text: read the ticket carefully
            tr: sipariş fişini dikkatle okurum
          - text: ask exactly what the guest can't eat
            tr: misafirin tam olarak neyi yiyemediğini sorarım
      - id: check
        label:
          tr: kontrol ettiğiniz
          en: what you check
        choices:
          - text: the recipe and the labels
            tr: reçeteyi ve etiketleri
          - text: the allergen list
            tr: alerjen listesini
          - text: every ingredient, including the sauce
            tr: sos dâhil bütün malzemeleri
      - id: cook
        label:
          tr: pişirirken yaptığınız
          en: what you do while cooking
        choices:
          - text: keep the dish away from other food
            tr: yemeği diğer yiyeceklerden uzak tutarım
          - text: use a separate pan and fresh oil
            tr: ayrı tava ve temiz yağ kullanırım
          - text: don't touch any other orders
            tr: başka hiçbir siparişe dokunmam
  - id: galley-best-dish
    position: galley
    text: Tell me about a dish that you cook well.
    tr: İyi yaptığınız bir yemeği anlatın.
    en: Describe one of your best dishes and how you make it.
    voice: female
    note:
      tr: Mutfak İngilizcenizi ve tekniğinizi birlikte ölçer. Basit bir yemek seçin, adımları doğru fiillerle sırayla anlatın. Türk yemeğiyse ne olduğunu bir cümleyle açıklayın.
      en: This tests your kitchen English and your technique together. Choose a simple dish and give the steps in order, with the right verbs. If it is a Turkish dish, explain what it is.
    modelAnswer:
      text: One of my best dishes is lamb with smoked eggplant. It's a classic from Istanbul. First, I cut the lamb into cubes and sear it in a hot pan. I add onion, garlic and tomato, and I let it simmer for about ninety minutes. While it cooks, I grill the eggplants until the skin is black. I peel and chop them, and I mix them with butter, flour, milk and a little cheese. I serve the lamb on top, with fresh parsley. The secret is to cook the meat slowly and to taste at every step.
      tr: En iyi yaptığım yemeklerden biri hünkârbeğendi. Bir İstanbul klasiğidir. Önce kuzu etini kuşbaşı doğrar, kızgın tavada mühürlerim. Soğan, sarımsak ve domates ekler, doksan dakika kadar kısık ateşte pişiririm. O pişerken patlıcanları kabukları kararana dek közlerim. Soyup doğrar; tereyağı, un, süt ve biraz peynirle karıştırırım. Eti üzerine koyar, taze maydanozla servis ederim. İşin sırrı eti ağır ağır pişirmek ve her aşamada tadına bakmaktır.
    followUp:
      text: How would you prepare that dish for two hundred people?
      tr: Bu yemeği iki yüz kişi için nasıl hazırlardınız?
    frame:
      text: "{dish} I learned it {source}. The secret is to {secret}. I like this dish because {why}."
      tr: "{dish} Bunu {source} öğrendim. İşin sırrı {secret}. Bu yemeği seviyorum çünkü {why}."
    blanks:
      - id: dish
        label:
          tr: yemeğiniz ve yapılışı
          en: your dish and its method
        choices:
          - text: I make a good red lentil soup. I fry onion and carrot, add lentils and stock, simmer it and blend it.
            tr: Mercimek çorbasını iyi yaparım. Soğanla havucu kavurur, mercimek ve et suyu ekler, kısık ateşte pişirip blenderden geçiririm.
          - text: I make a good lamb stew. I sear the meat, add onion and tomato, and simmer it until it is soft.
            tr: Kuzu yahnisini iyi yaparım. Eti mühürler, soğan ve domates ekler, yumuşayana kadar kısık ateşte pişiririm.
          - text: I make good grilled sea bass. I clean and season the fish, grill it and serve it with lemon and olive oil.
            tr: Izgara levreği iyi yaparım. Balığı temizleyip tuzlar, ızgarada pişirir, limon ve zeytinyağıyla servis ederim.
          - text: I make good Turkish meatballs. I mix ground beef with onion and spices, let it rest, shape it and grill it.
            tr: Köfteyi iyi yaparım. Kıymayı soğan ve baharatla yoğurur, dinlendirir, şekil verip ızgarada pişiririm.
          - text: I make a good mushroom risotto. I fry the rice with onion and mushrooms, add hot stock slowly and finish with butter.
            tr: Mantarlı risottoyu iyi yaparım. Pirinci soğan ve mantarla kavurur, sıcak suyunu azar azar ekler, tereyağıyla bitiririm.
          - text: I make a good rice pudding. I simmer rice with milk and sugar, and I bake it until the top is brown.
            tr: Fırın sütlacı iyi yaparım. Pirinci süt ve şekerle pişirir, üstü kızarana kadar fırınlarım.
      - id: source
        label:
          tr: nereden öğrendiğiniz
          en: where you learned it
        choices:
          - text: from my family
            tr: ailemden
          - text: from my first chef
            tr: ilk ustamdan
          - text: at cooking school
            tr: aşçılık okulunda
          - text: by practicing at home
            tr: evde deneye deneye
      - id: secret
        label:
          tr: püf noktası
          en: the secret
        choices:
          - text: use fresh ingredients
            tr: taze malzeme kullanmak
          - text: control the heat
            tr: ateşi iyi ayarlamak
          - text: get the timing right
            tr: süreyi tutturmak
      - id: why
        label:
          tr: sevme nedeniniz
          en: why you like it
        choices:
          - text: it is simple and full of flavor
            tr: hem sade hem çok lezzetli
          - text: it reminds me of home
            tr: bana evimi hatırlatıyor
          - text: people always ask for more
            tr: yiyenler hep biraz daha istiyor
  - id: galley-criticism
    position: galley
    text: The chef rejects your plate in the middle of a busy service. How do you react?
    tr: Yoğun bir servisin ortasında şef tabağınızı geri çeviriyor. Nasıl tepki verirsiniz?
    en: Explain what you do when your work is criticized under pressure.
    voice: male
    note:
      tr: Eleştiriyi kaldırıp kaldıramadığınıza bakar. Serviste tartışmadığınızı, tabağı hemen düzelttiğinizi ve sorularınızı sonraya bıraktığınızı söyleyin.
      en: The interviewer checks that you can take criticism. Say that you don't argue during service, that you fix the plate at once and that you ask your questions later.
    modelAnswer:
      text: I say, "Yes, Chef," and I make it again. The middle of service is not the time for a discussion, because a guest is waiting. If I don't understand what is wrong, I ask one short question. Then I tell the chef how many minutes I need, so that the rest of the table can wait for my plate. I don't take it personally. The chef is protecting the standard. After service, I ask what I can do better, and I write it in my notebook. Everybody makes mistakes, but I try not to make the same one twice.
      tr: '"Tamam şefim" der ve yeniden yaparım. Servisin ortası tartışma zamanı değildir, çünkü bekleyen bir misafir vardır. Neyin yanlış olduğunu anlamadıysam tek bir kısa soru sorarım. Sonra masanın diğer tabakları benimkini bekleyebilsin diye şefe kaç dakikaya ihtiyacım olduğunu söylerim. Bunu kişisel almam. Şef standardı koruyordur. Servisten sonra neyi daha iyi yapabileceğimi sorar, defterime yazarım. Herkes hata yapar ama ben aynı hatayı iki kez yapmamaya çalışırım.'
    followUp:
      text: What do you do if you think that the chef is wrong?
      tr: Şefin haksız olduğunu düşünürseniz ne yaparsınız?
    frame:
      text: I say, "Yes, Chef," and I make the plate again. I also {during}. I don't take it personally because {why}. After service, I {after}.
      tr: '"Tamam şefim" der ve tabağı yeniden yaparım. Ayrıca {during}. Bunu kişisel almam çünkü {why}. Servisten sonra {after}.'
    blanks:
      - id: during
        label:
          tr: o anda yaptığınız
          en: what you do at once
        choices:
          - text: say how many minutes I need
            tr: kaç dakikaya ihtiyacım olduğunu söylerim
          - text: ask one short question if I don't understand
            tr: anlamadıysam tek bir kısa soru sorarım
          - text: check my other plates for the same mistake
            tr: diğer tabaklarımda aynı hata var mı diye bakarım
      - id: why
        label:
          tr: nedeniniz
          en: your reason
        choices:
          - text: the guest comes first
            tr: önce misafir gelir
          - text: every plate must meet the standard
            tr: her tabak standarda uymalıdır
          - text: that is how I learn
            tr: ben böyle öğrenirim
      - id: after
        label:
          tr: sonra yaptığınız
          en: what you do later
        choices:
          - text: ask what I can do better
            tr: neyi daha iyi yapabileceğimi sorarım
          - text: write the correction in my notebook
            tr: doğrusunu defterime yazarım
          - text: read the recipe again
            tr: reçeteyi yeniden okurum
  - id: reception-experience
    position: reception
    text: What front desk experience do you have, and which languages do you speak?
    tr: Resepsiyon deneyiminiz nedir, hangi dilleri konuşuyorsunuz?
    en: Tell me about your reception work and your languages.
    voice: male
    note:
      tr: Görevlerinizi, kullandığınız sistemi ve dil düzeyinizi öğrenmek ister. Dil konusunda dürüst olun; görüşmeye o dilde devam edebilir.
      en: The interviewer wants your duties, the systems that you know and your level in each language. Be honest, because the interview may continue in that language.
    modelAnswer:
      text: I have worked at the front desk of a city hotel for three years. It has two hundred rooms, and on a busy day I check in about sixty guests. I also answer the phone, take reservations, prepare invoices and handle cash in three currencies. I use the hotel's booking system every day, and I learn new software quickly. I have worked all three shifts, including the night audit. Turkish is my first language, and I speak English with guests every day. I also know enough German for a simple check-in, and I am taking lessons to improve it.
      tr: Üç yıldır bir şehir otelinin resepsiyonunda çalışıyorum. Otel iki yüz odalı; yoğun bir günde yaklaşık altmış misafirin girişini yapıyorum. Ayrıca telefona bakıyor, rezervasyon alıyor, fatura hazırlıyor ve üç para biriminde nakit işlemi yapıyorum. Otelin rezervasyon sistemini her gün kullanıyorum, yeni programları da çabuk öğrenirim. Gece kapanışı dâhil üç vardiyada da çalıştım. Ana dilim Türkçe; misafirlerle her gün İngilizce konuşuyorum. Basit bir giriş işlemine yetecek kadar Almanca da biliyorum ve geliştirmek için ders alıyorum.
    followUp:
      text: How do you feel about working night shifts?
      tr: Gece vardiyasında çalışmaya nasıl bakıyorsunuz?
    frame:
      text: "{experience} I know how to {skill}. {system} I speak Turkish, and my English is {level}. {other}"
      tr: "{experience} Ayrıca {skill} biliyorum. {system} Türkçe konuşuyorum, İngilizcem ise {level}. {other}"
    blanks:
      - id: experience
        label:
          tr: deneyiminiz
          en: your experience
        choices:
          - text: I haven't worked at a front desk yet, but I am good with people.
            tr: Henüz resepsiyonda çalışmadım ama insanlarla iletişimim iyidir.
          - text: I did my internship at a hotel front desk.
            tr: Stajımı bir otelin resepsiyonunda yaptım.
          - text: I have worked in customer service.
            tr: Müşteri hizmetlerinde çalıştım.
          - text: I have worked at a front desk for one season.
            tr: Bir sezon resepsiyonda çalıştım.
          - text: I have been a receptionist for several years.
            tr: Birkaç yıldır resepsiyonistim.
          - text: I have worked in guest relations.
            tr: Misafir ilişkilerinde çalıştım.
      - id: skill
        label:
          tr: bir beceriniz
          en: a skill
        choices:
          - text: answer calls and emails politely
            tr: telefonları ve e-postaları kibarca yanıtlamayı
          - text: check guests in and out
            tr: giriş ve çıkış işlemi yapmayı
          - text: handle cash and card payments
            tr: nakit ve kartla ödeme almayı
          - text: do the night audit
            tr: gece kapanışını yapmayı
      - id: system
        label:
          tr: bilgisayar bilginiz
          en: your computer skills
        choices:
          - text: I have used a hotel booking system.
            tr: Otel rezervasyon sistemi kullandım.
          - text: I have used several hotel systems.
            tr: Birkaç farklı otel programı kullandım.
          - text: I learn new software quickly.
            tr: Yeni programları çabuk öğrenirim.
      - id: level
        label:
          tr: İngilizce düzeyiniz
          en: your level of English
        choices:
          - text: getting better every day
            tr: her gün gelişiyor
          - text: good enough for daily work
            tr: günlük işler için yeterli
          - text: fluent
            tr: akıcı
      - id: other
        label:
          tr: diğer dilleriniz
          en: your other languages
        choices:
          - text: I also speak some German.
            tr: Biraz Almanca da konuşuyorum.
          - text: I also speak some Russian.
            tr: Biraz Rusça da konuşuyorum.
          - text: I also speak some Arabic.
            tr: Biraz Arapça da konuşuyorum.
          - text: I also speak German well.
            tr: Almancayı da iyi konuşuyorum.
          - text: I would like to learn another language.
            tr: Bir dil daha öğrenmek istiyorum.
  - id: reception-check-in
    position: reception
    text: How do you check in a guest?
    tr: Bir misafirin giriş işlemini nasıl yaparsınız?
    en: Describe the steps when a guest arrives at your desk.
    voice: female
    note:
      tr: Hem işlem sırasını hem sıcak karşılamayı duymak ister. Misafire adıyla hitap ettiğinizi ve oda numarasını yüksek sesle söylemediğinizi belirtin.
      en: The interviewer listens for both the procedure and a warm welcome. Mention that you use the guest's name and don't say the room number aloud.
    modelAnswer:
      text: I look up, smile and welcome the guest before I touch the computer. I ask for the name and find the reservation. Then I confirm the dates and the type of room, and I ask for a passport and a credit card. While I prepare the key, I ask about the trip and use the guest's name. I write the room number down instead of saying it, for security. After that, I explain the most important things, like breakfast times and the internet. Finally, I offer help with the luggage and wish the guest a pleasant stay. It usually takes about three minutes.
      tr: Bilgisayara dokunmadan önce başımı kaldırır, gülümser ve misafire hoş geldiniz derim. Adını sorar, rezervasyonu bulurum. Sonra tarihleri ve oda tipini teyit eder, pasaport ve kredi kartı isterim. Anahtarı hazırlarken yolculuğunu sorar, misafire adıyla hitap ederim. Güvenlik için oda numarasını söylemek yerine yazarım. Ardından kahvaltı saatleri ve internet gibi en önemli bilgileri veririm. Son olarak bagaj için yardım teklif eder, keyifli bir konaklama dilerim. Bu genellikle üç dakika kadar sürer.
    followUp:
      text: What do you do if the room isn't ready yet?
      tr: Oda henüz hazır değilse ne yaparsınız?
    frame:
      text: First, I {welcome}. Then I find the reservation, confirm the details and ask for a passport. While I prepare the key, I {personal}. I never say the room number aloud. I explain {explain}. Finally, I {finish}.
      tr: Önce {welcome}. Sonra rezervasyonu bulur, bilgileri teyit eder ve pasaport isterim. Anahtarı hazırlarken {personal}. Oda numarasını asla yüksek sesle söylemem. Misafire {explain} anlatırım. Son olarak {finish}.
    blanks:
      - id: welcome
        label:
          tr: karşılama
          en: the welcome
        choices:
          - text: smile and welcome the guest
            tr: gülümseyerek misafiri karşılarım
          - text: make eye contact and say hello
            tr: göz teması kurup selam veririm
          - text: greet the guest and introduce myself
            tr: misafiri selamlayıp kendimi tanıtırım
      - id: personal
        label:
          tr: kişisel ilginiz
          en: a personal touch
        choices:
          - text: ask about the trip
            tr: yolculuğunu sorarım
          - text: ask if it is the guest's first visit
            tr: ilk gelişi olup olmadığını sorarım
          - text: ask about any special wishes
            tr: özel bir isteği var mı diye sorarım
      - id: explain
        label:
          tr: verdiğiniz bilgi
          en: what you explain
        choices:
          - text: the meal times
            tr: yemek saatlerini
          - text: how to use the internet
            tr: interneti nasıl kullanacağını
          - text: the way to the room
            tr: odaya nasıl gideceğini
      - id: finish
        label:
          tr: bitiriş
          en: the ending
        choices:
          - text: offer help with the luggage
            tr: bagaj için yardım teklif ederim
          - text: wish the guest a pleasant stay
            tr: keyifli bir konaklama dilerim
          - text: ask if there are any questions
            tr: sorusu olup olmadığını sorarım
  - id: reception-disputed-charge
    position: reception
    text: A guest says that there is a wrong charge on the bill. What do you do?
    tr: Bir misafir hesabında yanlış bir ücret olduğunu söylüyor. Ne yaparsınız?
    en: Explain how you deal with a complaint about money.
    voice: male
    note:
      tr: Hem misafiri hem şirketin parasını koruduğunuzu görmek ister. Önce kontrol edin; misafiri suçlamayın, yetkinizi aşan iade sözü de vermeyin.
      en: The interviewer wants you to protect both the guest and the company's money. Check first. Don't accuse the guest, and don't promise a refund that you can't approve.
    modelAnswer:
      text: I stay friendly, and I say, "Let's look at it together." I print the bill and ask which charge looks wrong. Then I check the date, the time and the signed receipt, or I call the department. If it is our mistake, I apologize, correct it and give the guest a new bill. If the charge is right, I show the receipt and explain it politely. Often another family member has ordered something. I never make the guest feel like a liar. If we still don't agree, or the amount is above my limit, I ask my manager. Afterward, I make a note in the system.
      tr: Güler yüzümü korur ve "Gelin birlikte bakalım" derim. Hesabın çıktısını alır, hangi ücretin yanlış göründüğünü sorarım. Sonra tarihi, saati ve imzalı fişi kontrol eder ya da ilgili departmanı ararım. Hata bizdeyse özür diler, düzeltir ve misafire yeni hesabı veririm. Ücret doğruysa fişi gösterip kibarca açıklarım. Çoğu zaman aileden başka biri bir şey sipariş etmiş olur. Misafire asla yalancı muamelesi yapmam. Yine de anlaşamazsak ya da tutar yetkimi aşıyorsa müdürüme danışırım. Sonrasında sisteme not düşerim.
    followUp:
      text: What would you do if your cash was short at the end of the shift?
      tr: Vardiya sonunda kasanız eksik çıksa ne yapardınız?
    frame:
      text: I stay friendly, and I say, "{line}" Then I {check}. If it is our mistake, I apologize and correct it. If the charge is right, I {explain}. I call my manager if {manager}.
      tr: 'Güler yüzümü korur ve şöyle derim: "{line}" Sonra {check}. Hata bizdeyse özür diler, düzeltirim. Ücret doğruysa {explain}. Eğer {manager} müdürümü çağırırım.'
    blanks:
      - id: line
        label:
          tr: ilk cümleniz
          en: your first words
        choices:
          - text: Let's look at it together.
            tr: Gelin birlikte bakalım.
          - text: Thank you for telling me. I'll check it now.
            tr: Söylediğiniz için teşekkürler. Hemen kontrol ediyorum.
          - text: Could you show me which charge you mean?
            tr: Hangi ücreti kastettiğinizi gösterir misiniz?
      - id: check
        label:
          tr: nasıl kontrol ettiğiniz
          en: how you check
        choices:
          - text: look for the signed receipt
            tr: imzalı fişi bulurum
          - text: check the date and time in the system
            tr: sistemden tarihe ve saate bakarım
          - text: call the department that made the charge
            tr: ücreti işleyen departmanı ararım
      - id: explain
        label:
          tr: ücret doğruysa yaptığınız
          en: what you do if it is right
        choices:
          - text: explain it politely
            tr: kibarca açıklarım
          - text: show the guest the details
            tr: misafire ayrıntıları gösteririm
          - text: give the guest a copy of the receipt
            tr: misafire fişin kopyasını veririm
      - id: manager
        label:
          tr: müdürü çağırdığınız durum
          en: when you call the manager
        choices:
          - text: the guest is still unhappy
            tr: misafir hâlâ memnun değilse
          - text: the amount is above my limit
            tr: tutar yetkimi aşıyorsa
          - text: I can't find the answer
            tr: yanıtı bulamıyorsam
  - id: reception-no-room
    position: reception
    text: A guest demands a better room, but we are completely full. What do you say?
    tr: Bir misafir daha iyi bir oda istiyor ama tamamen doluyuz. Ne dersiniz?
    en: Explain how you say no and still help the guest.
    voice: female
    note:
      tr: Hayır derken de yardımcı olabildiğinizi görmek ister. Asıl sorunu öğrenin, dürüst olun, yapabileceğinizi sunun ve takip edin. Tutamayacağınız söz vermeyin.
      en: The interviewer wants to see that you can say no and still help. Find the real problem, be honest, offer what you can and follow up. Make no promise that you can't keep.
    modelAnswer:
      text: First, I ask what is wrong with the room, because sometimes I can fix the real problem. If the bed is too hard or the air conditioning is noisy, I can send someone right away. Then I am honest. I say, "I'm very sorry, every room is taken tonight. Here is what I can do." I put the guest first on the waiting list, but I don't promise a new room. With my manager's permission, I may offer something small, like a dinner. I write it in the logbook, and I call the guest the next morning with news.
      tr: Önce odada ne sorun olduğunu sorarım, çünkü bazen asıl sorunu çözebilirim. Yatak fazla sertse ya da klima gürültülüyse hemen birini gönderebilirim. Sonra dürüst davranırım. "Çok üzgünüm, bu gece bütün odalar dolu. Sizin için şunu yapabilirim" derim. Misafiri bekleme listesinin başına yazarım ama yeni oda sözü vermem. Müdürümün izniyle akşam yemeği gibi küçük bir ikram sunabilirim. Durumu kayıt defterine yazar, ertesi sabah misafiri arayıp bilgi veririm.
    followUp:
      text: The guest says that she will write a bad review. How do you respond?
      tr: Misafir kötü yorum yazacağını söylüyor. Nasıl karşılık verirsiniz?
    frame:
      text: First, I ask what is wrong with the room. Then I say honestly, "{line}" I offer to {offer}. I don't promise anything that I can't do. Later, I {follow}.
      tr: 'Önce odada ne sorun olduğunu sorarım. Sonra dürüstçe şöyle derim: "{line}" Ardından {offer} teklif ederim. Yapamayacağım hiçbir şeyin sözünü vermem. Daha sonra {follow}.'
    blanks:
      - id: line
        label:
          tr: ret cümleniz
          en: how you say no
        choices:
          - text: I'm very sorry, every room is taken tonight.
            tr: Çok üzgünüm, bu gece bütün odalar dolu.
          - text: I wish I could move you, but we are full.
            tr: Keşke odanızı değiştirebilseydim ama doluyuz.
          - text: I have no other room today, but I want to help.
            tr: Bugün başka odam yok ama yardımcı olmak istiyorum.
      - id: offer
        label:
          tr: teklifiniz
          en: your offer
        choices:
          - text: put the guest on the waiting list
            tr: misafiri bekleme listesine yazmayı
          - text: send someone to fix the problem
            tr: sorunu gidermesi için birini göndermeyi
          - text: ask my manager about a small gift
            tr: küçük bir ikram için müdürüme danışmayı
      - id: follow
        label:
          tr: takibiniz
          en: your follow-up
        choices:
          - text: call the guest with news
            tr: misafiri arayıp bilgi veririm
          - text: leave a note for the next shift
            tr: sonraki vardiyaya not bırakırım
          - text: check again for a free room
            tr: boşalan oda var mı diye yeniden bakarım
  - id: reception-privacy
    position: reception
    text: A man asks for his wife's room number and a key. What do you do?
    tr: Bir adam eşinin oda numarasını ve anahtarını istiyor. Ne yaparsınız?
    en: Explain how you protect a guest's privacy.
    voice: male
    note:
      tr: Bu bir güvenlik sorusudur. Kişi ne kadar inandırıcı olursa olsun, kayıtta adı yoksa numara da anahtar da verilmez; misafirin orada kaldığı bile doğrulanmaz.
      en: This is a security question. However convincing the person is, someone who isn't on the booking gets no number and no key, and you don't even confirm that the guest is staying.
    modelAnswer:
      text: I am polite, but I don't give him anything yet. First, I ask for his ID and check if his name is on the booking. If it is, I can make him a key. If it isn't, I don't give him the number, and I don't even say that she is staying with us. I say, "I'm sorry, sir, I can't share any information about guests. Could you call her on her phone?" He may really be her husband, but I can't know that. If he gets angry or doesn't leave, I call my manager or security. Most people understand when I explain that the same rule protects them, too.
      tr: Kibar davranırım ama hemen hiçbir şey vermem. Önce kimliğini ister, rezervasyonda adı var mı diye bakarım. Varsa ona anahtar çıkarabilirim. Yoksa numarayı vermem; hanımefendinin bizde kaldığını bile söylemem. "Üzgünüm beyefendi, misafirler hakkında bilgi paylaşamam. Kendisini cep telefonundan arayabilir misiniz?" derim. Gerçekten eşi olabilir ama bunu bilemem. Sinirlenirse ya da gitmezse müdürümü veya güvenliği çağırırım. Aynı kuralın kendilerini de koruduğunu anlatınca çoğu kişi anlayış gösterir.
    followUp:
      text: What if he says that it's an emergency?
      tr: Ya acil bir durum olduğunu söylerse?
    frame:
      text: First, I ask for his ID and check the booking. If his name isn't on it, I give him no number and no key. I say, "{line}" I suggest that he {suggest}. If he insists, I call {who}.
      tr: 'Önce kimliğini ister, rezervasyona bakarım. Adı kayıtlı değilse numarayı da anahtarı da vermem. Şöyle derim: "{line}" Kendisine {suggest} öneririm. Israr ederse {who} çağırırım.'
    blanks:
      - id: line
        label:
          tr: ret cümleniz
          en: how you say no
        choices:
          - text: I'm sorry, I can't share any information about guests.
            tr: Üzgünüm, misafirler hakkında bilgi paylaşamam.
          - text: I'm sorry, this rule protects all our guests.
            tr: Üzgünüm, bu kural bütün misafirlerimizi koruyor.
          - text: I'm afraid I'm not allowed to do that.
            tr: Maalesef buna yetkim yok.
      - id: suggest
        label:
          tr: öneriniz
          en: your suggestion
        choices:
          - text: call her himself
            tr: eşini kendisinin aramasını
          - text: send her a message
            tr: eşine mesaj göndermesini
          - text: contact her and wait in the lobby
            tr: eşine ulaşıp lobide beklemesini
      - id: who
        label:
          tr: çağırdığınız kişi
          en: who you call
        choices:
          - text: my manager
            tr: müdürümü
          - text: security
            tr: güvenliği
          - text: the duty manager and security
            tr: nöbetçi müdürü ve güvenliği
  - id: reception-priorities
    position: reception
    text: There is a long line, and the phone is ringing. What do you do first?
    tr: Uzun bir kuyruk var ve telefon çalıyor. Önce ne yaparsınız?
    en: Explain how you handle several things at once.
    voice: female
    note:
      tr: Sakin kalıp öncelik belirleyebildiğinize bakar. Önünüzdeki misafir önce gelir ama telefon acil olabilir. Bekleyenleri fark ettiğinizi ve destek istediğinizi söyleyin.
      en: The interviewer checks that you stay calm and set priorities. The guest in front of you comes first, but a call may be an emergency. Say that you acknowledge the line and ask for support.
    modelAnswer:
      text: The guest in front of me comes first, but I can't ignore the phone, because it could be an emergency. So I say, "Excuse me for one moment," and I answer it. If it isn't urgent, I take the number and promise to call back. Then I give my full attention to my guest again. I also look at the people in line and tell them that I will be with them soon. If the line keeps growing, I ask a colleague from the office to help. I write down every promise, so that I don't forget anything later. When I stay calm, the guests stay calm, too.
      tr: Önümdeki misafir önce gelir ama telefonu da duymazdan gelemem, çünkü acil bir durum olabilir. Bu yüzden "Bir saniye izninizle" deyip telefonu açarım. Acil değilse numarayı alır, geri arayacağımı söylerim. Sonra bütün dikkatimi yeniden misafirime veririm. Sıradakilere de bakar, birazdan ilgileneceğimi söylerim. Kuyruk uzamaya devam ederse ofisten bir arkadaşımı yardıma çağırırım. Sonradan hiçbir şeyi unutmamak için verdiğim her sözü not ederim. Ben sakin kalınca misafirler de sakin kalır.
    followUp:
      text: How do you pass on open problems to the next shift?
      tr: Çözülmemiş sorunları sonraki vardiyaya nasıl devredersiniz?
    frame:
      text: I excuse myself and answer the phone quickly, because it could be an emergency. If it isn't urgent, I {phone}. Then I go back to the guest in front of me. I also {line}. To stay organized, I {organized}.
      tr: Acil bir durum olabileceği için izin isteyip telefonu hemen açarım. Acil değilse {phone}. Sonra önümdeki misafire dönerim. Ayrıca {line}. Düzeni korumak için {organized}.
    blanks:
      - id: phone
        label:
          tr: telefonda yaptığınız
          en: what you do with the call
        choices:
          - text: offer to call back
            tr: geri aramayı teklif ederim
          - text: ask the caller to hold
            tr: arayandan hatta kalmasını rica ederim
          - text: pass the call to a colleague
            tr: aramayı bir arkadaşıma aktarırım
      - id: line
        label:
          tr: kuyruk için yaptığınız
          en: what you do about the line
        choices:
          - text: thank the people in line for waiting
            tr: sıradakilere bekledikleri için teşekkür ederim
          - text: ask for help at the desk
            tr: resepsiyona destek isterim
          - text: check if anyone has an urgent problem
            tr: acil sorunu olan var mı diye sorarım
      - id: organized
        label:
          tr: düzen yönteminiz
          en: how you stay organized
        choices:
          - text: write everything down
            tr: her şeyi not ederim
          - text: finish one thing at a time
            tr: işleri tek tek bitiririm
          - text: leave paperwork for a quiet moment
            tr: evrak işini sakin bir ana bırakırım
  - id: cabin-experience
    position: cabin
    text: What housekeeping experience do you have, and how many rooms can you clean in a day?
    tr: Kat hizmetleri deneyiminiz nedir, günde kaç oda temizleyebilirsiniz?
    en: Tell me about your cleaning jobs and your speed.
    voice: male
    note:
      tr: "Gerçek sayılar ister: günde kaç oda, oda başına kaç dakika. Çok kısa bir süre, adım atladığınızı düşündürür. Deneyiminiz yoksa açıkça söyleyin."
      en: "The interviewer wants real numbers: rooms a day and minutes a room. A very short time suggests that you skip steps. If you have no experience, say so."
    modelAnswer:
      text: I have worked as a room attendant for three seasons, at a five-star resort in Antalya. I usually clean sixteen rooms a day. A stayover takes me about twenty minutes, and a checkout takes about thirty-five. I make the beds, clean the bathrooms, refill the minibar and report anything that is broken. I have also done evening turndown service and helped in the laundry. My rooms almost always pass inspection the first time. I like this work because I can see the result right away, and guests often leave me a note to say thank you.
      tr: Antalya'da beş yıldızlı bir tatil köyünde üç sezondur kat görevlisi olarak çalışıyorum. Genellikle günde on altı oda temizlerim. Misafiri kalan oda yaklaşık yirmi, çıkış odası otuz beş dakikamı alır. Yatakları yapar, banyoları temizler, minibarı doldurur, bozuk olan her şeyi bildiririm. Akşam yatak açma servisi de yaptım, çamaşırhaneye de yardım ettim. Odalarım denetimden hemen her zaman ilk seferde geçer. Bu işi seviyorum, çünkü sonucunu hemen görüyorum; misafirler de sık sık teşekkür notu bırakıyor.
    followUp:
      text: What do you do when you can't finish your rooms on time?
      tr: Odalarınızı zamanında bitiremeyecekseniz ne yaparsınız?
    frame:
      text: "{experience} {speed} I am good at {skill}. I like this kind of work because {why}."
      tr: "{experience} {speed} Özellikle {skill} konusunda iyiyim. Bu tür işi seviyorum çünkü {why}."
    blanks:
      - id: experience
        label:
          tr: deneyiminiz
          en: your experience
        choices:
          - text: I haven't worked in housekeeping yet.
            tr: Henüz kat hizmetlerinde çalışmadım.
          - text: I have cleaned homes and offices.
            tr: Ev ve ofis temizliği yaptım.
          - text: I have worked in a hotel laundry.
            tr: Bir otelin çamaşırhanesinde çalıştım.
          - text: I have worked as a room attendant for one season.
            tr: Bir sezon kat görevlisi olarak çalıştım.
          - text: I have been a room attendant for several years.
            tr: Birkaç yıldır kat görevlisiyim.
          - text: I have worked as a floor supervisor.
            tr: Kat şefi olarak çalıştım.
      - id: speed
        label:
          tr: günlük oda sayınız
          en: your rooms in a day
        choices:
          - text: I will learn your standard first, and then I will build up my speed.
            tr: Önce standardınızı öğrenir, sonra hızımı artırırım.
          - text: I can clean about twelve rooms a day.
            tr: Günde yaklaşık on iki oda temizleyebilirim.
          - text: I can clean about sixteen rooms a day.
            tr: Günde yaklaşık on altı oda temizleyebilirim.
          - text: I can clean about twenty rooms a day.
            tr: Günde yaklaşık yirmi oda temizleyebilirim.
      - id: skill
        label:
          tr: iyi olduğunuz iş
          en: what you do well
        choices:
          - text: making beds
            tr: yatak yapma
          - text: cleaning bathrooms
            tr: banyo temizliği
          - text: noticing small details
            tr: küçük ayrıntıları fark etme
          - text: planning my time
            tr: zamanımı planlama
      - id: why
        label:
          tr: sevme nedeniniz
          en: why you like it
        choices:
          - text: I can see the result right away
            tr: sonucunu hemen görebiliyorum
          - text: I enjoy making people comfortable
            tr: insanları rahat ettirmek hoşuma gidiyor
          - text: I prefer to be active all day
            tr: bütün gün hareket hâlinde olmayı tercih ederim
  - id: cabin-cleaning-order
    position: cabin
    text: How do you clean a room, step by step?
    tr: Bir odayı adım adım nasıl temizlersiniz?
    en: Describe your order of work in a guest's room.
    voice: female
    note:
      tr: Her odada aynı düzenle çalıştığınızı duymak ister. Kapıyı çalmakla başlayın, son kontrolle bitirin. Yukarıdan aşağıya ve temizden kirliye çalıştığınızı söyleyin.
      en: The interviewer wants to hear that you follow the same system in every room. Begin with knocking and end with a final check. Say that you work from top to bottom and from clean to dirty.
    modelAnswer:
      text: First, I knock, say "Housekeeping," and wait. When I go in, I open the curtains and check for damage or lost items. I put on gloves and take out the trash and the dirty linen. Then, with clean hands, I make the bed, and I dust from top to bottom. In the bathroom, I clean the sink and the shower first and the toilet last, with different cloths. I change my gloves and put out fresh towels and soap. I vacuum on my way to the door. Finally, I stop and look at the room like a guest. I follow this order in every room.
      tr: Önce kapıyı çalar, "Kat hizmetleri" der ve beklerim. İçeri girince perdeleri açar, hasar ya da unutulmuş eşya var mı diye bakarım. Eldiven takar, çöpü ve kirli çarşafları çıkarırım. Sonra temiz ellerle yatağı yapar, yukarıdan aşağıya toz alırım. Banyoda ayrı bezlerle önce lavaboyu ve duşu, en son klozeti temizlerim. Eldivenimi değiştirir, temiz havlu ve sabun koyarım. Kapıya doğru süpürerek çıkarım. Son olarak durur, odaya misafir gözüyle bakarım. Her odada bu sırayı izlerim.
    followUp:
      text: Which places do room attendants often forget?
      tr: Kat görevlileri en çok nereleri unutur?
    frame:
      text: First, I knock and say, "Housekeeping." When I go in, I {start}. Then I make the bed and dust from top to bottom. In the bathroom, I {bathroom}. I do the floor last. Before I leave, I {check}.
      tr: Önce kapıyı çalar ve "Kat hizmetleri" derim. İçeri girince {start}. Sonra yatağı yapar, yukarıdan aşağıya toz alırım. Banyoda {bathroom}. Yeri en son temizlerim. Çıkmadan önce {check}.
    blanks:
      - id: start
        label:
          tr: ilk işiniz
          en: your first job
        choices:
          - text: take out the trash and the dirty linen
            tr: çöpü ve kirli çarşafları çıkarırım
          - text: open the curtains and air the room
            tr: perdeleri açıp odayı havalandırırım
          - text: check for damage and lost items
            tr: hasar ve unutulmuş eşya var mı diye bakarım
      - id: bathroom
        label:
          tr: banyoda yaptığınız
          en: what you do in the bathroom
        choices:
          - text: work from clean to dirty
            tr: temizden kirliye doğru çalışırım
          - text: use a separate cloth for the toilet
            tr: klozet için ayrı bez kullanırım
          - text: clean everything and put out fresh towels
            tr: her yeri temizleyip temiz havlu koyarım
      - id: check
        label:
          tr: son kontrolünüz
          en: your final check
        choices:
          - text: look at the room like a guest
            tr: odaya misafir gözüyle bakarım
          - text: go through my checklist
            tr: kontrol listemin üzerinden geçerim
          - text: test the lights and the TV
            tr: ışıkları ve televizyonu denerim
  - id: cabin-valuables
    position: cabin
    text: You find money or jewelry in a room. What do you do?
    tr: Bir odada para ya da takı buldunuz. Ne yaparsınız?
    en: Explain what you do with a guest's valuable things.
    voice: male
    note:
      tr: "Dürüstlüğünüzü ve kuralı bilip bilmediğinizi ölçer. İki durumu ayırın: misafir hâlâ kalıyorsa dokunulmaz; çıkış yaptıysa hemen bildirilir."
      en: "This tests your honesty and your knowledge of the rule. Separate two cases: if the guest is still staying, you don't touch it, and if the guest has left, you report it at once."
    modelAnswer:
      text: It depends on the room. If the guest is still staying there, I don't touch it. I clean around it and leave everything in its place. If the guest has checked out, I call my supervisor immediately, from the room, because the guest may still be nearby. I never put it in my pocket or on my cart, not even for a minute. We write down what it is, where I found it and the time. I only take money as a tip when that is completely clear. Guests trust us with their things, and I must never lose that trust. It makes no difference if it's one euro or a gold watch.
      tr: Odaya göre değişir. Misafir hâlâ kalıyorsa dokunmam. Çevresini temizler, her şeyi yerinde bırakırım. Misafir çıkış yaptıysa hemen odadan kat şefimi ararım, çünkü misafir hâlâ yakınlarda olabilir. Bir dakikalığına bile cebime ya da arabama koymam. Ne olduğunu, nerede bulduğumu ve saati yazarız. Parayı ancak bahşiş olduğu kesinse alırım. Misafirler eşyalarını bize emanet eder; bu güveni asla kaybetmemeliyim. Bulduğum bir avro da olsa altın saat de olsa fark etmez.
    followUp:
      text: What would you do if a guest said that you had taken something?
      tr: Bir misafir bir eşyasını aldığınızı söyleseydi ne yapardınız?
    frame:
      text: If the guest is still staying, I {staying}. If the guest has left, I call {who} immediately. I write down {record}. I never put anything in my pocket. For me, {value}.
      tr: Misafir hâlâ kalıyorsa {staying}. Misafir ayrıldıysa hemen {who} ararım. Ayrıca {record} not ederim. Hiçbir şeyi asla cebime koymam. Benim için {value}.
    blanks:
      - id: staying
        label:
          tr: misafir kalıyorsa yaptığınız
          en: what you do in an occupied room
        choices:
          - text: don't touch it
            tr: eşyaya dokunmam
          - text: leave it and clean around it
            tr: eşyayı yerinde bırakıp çevresini temizlerim
          - text: leave it exactly where it is
            tr: eşyayı olduğu yerde bırakırım
      - id: who
        label:
          tr: aradığınız kişi
          en: who you call
        choices:
          - text: my supervisor
            tr: kat şefimi
          - text: the housekeeping office
            tr: kat hizmetleri ofisini
          - text: my supervisor or security
            tr: kat şefimi ya da güvenliği
      - id: record
        label:
          tr: not ettiğiniz
          en: what you record
        choices:
          - text: the room number and the time
            tr: oda numarasını ve saati
          - text: what I found and where
            tr: neyi nerede bulduğumu
          - text: who I gave it to
            tr: eşyayı kime teslim ettiğimi
      - id: value
        label:
          tr: ilkeniz
          en: your principle
        choices:
          - text: honesty is the most important thing
            tr: en önemli şey dürüstlüktür
          - text: the guest's trust comes first
            tr: misafirin güveni her şeyden önce gelir
          - text: a good name is worth more than money
            tr: itibar paradan değerlidir
  - id: cabin-do-not-disturb
    position: cabin
    text: A "Do not disturb" sign has been on a door all day. What do you do?
    tr: Bir kapıda bütün gün "Rahatsız etmeyin" kartı asılı. Ne yaparsınız?
    en: Explain what you do when you can't enter a room for a long time.
    voice: female
    note:
      tr: Mahremiyetle güvenliği birlikte düşündüğünüzü görmek ister. Kendi başınıza girmezsiniz ama durumu görmezden de gelmezsiniz; misafir hasta olabilir. Süre sınırı şirkete göre değişir.
      en: The interviewer wants you to think of both privacy and safety. You don't go in by yourself, but you don't ignore it, because the guest may be sick. The time limit differs between companies.
    modelAnswer:
      text: I respect the sign, so I don't knock and I don't go in. I write the time on my list, clean my other rooms and check again later. I can also leave a card under the door, so the guest knows how to ask for service. But I don't just forget about the room, because the guest could be sick or hurt. If the sign is still there in the afternoon, I tell my supervisor. She can phone the room, and if nobody answers, she can check it with security. I always report it before my shift ends. Usually the guest is only resting, but we have to be sure.
      tr: Karta saygı gösteririm; kapıyı çalmam, içeri de girmem. Saati listeme yazar, diğer odalarımı temizler, sonra yeniden bakarım. Misafir nasıl servis isteyeceğini bilsin diye kapının altından bir kart da bırakabilirim. Ama odayı öylece unutmam, çünkü misafir hasta ya da yaralı olabilir. Kart öğleden sonra hâlâ asılıysa kat şefime söylerim. O odayı arayabilir; yanıt veren olmazsa güvenlikle birlikte kontrol edebilir. Durumu mutlaka vardiyam bitmeden bildiririm. Misafir çoğunlukla yalnızca dinleniyordur ama emin olmamız gerekir.
    followUp:
      text: A guest in the hallway asks you to open a room for him. What do you say?
      tr: Koridorda bir misafir sizden bir odayı açmanızı istiyor. Ne dersiniz?
    frame:
      text: I respect the sign, and I don't go in. I {first}. Later, I check the door again. If the sign is still there, I tell {who}. That is important because {why}.
      tr: Karta saygı gösterir, içeri girmem. Bu arada {first}. Daha sonra kapıya yeniden bakarım. Kart hâlâ asılıysa {who} haber veririm. Bu önemli çünkü {why}.
    blanks:
      - id: first
        label:
          tr: ilk yaptığınız
          en: what you do first
        choices:
          - text: write the time on my list
            tr: saati listeme yazarım
          - text: leave a card under the door
            tr: kapının altından bir kart bırakırım
          - text: clean my other rooms first
            tr: önce diğer odalarımı temizlerim
      - id: who
        label:
          tr: bildirdiğiniz kişi
          en: who you tell
        choices:
          - text: my supervisor
            tr: kat şefime
          - text: the head housekeeper
            tr: kat hizmetleri müdürüne
          - text: the housekeeping office
            tr: kat hizmetleri ofisine
      - id: why
        label:
          tr: nedeniniz
          en: your reason
        choices:
          - text: the guest could be sick
            tr: misafir hasta olabilir
          - text: somebody may need help
            tr: birinin yardıma ihtiyacı olabilir
          - text: we are responsible for our guests' safety
            tr: misafirlerimizin güvenliğinden biz sorumluyuz
  - id: cabin-chemicals
    position: cabin
    text: How do you work safely with chemicals and stop germs from spreading?
    tr: Kimyasallarla nasıl güvenli çalışır, mikropların yayılmasını nasıl önlersiniz?
    en: Tell me your safety and hygiene rules for cleaning.
    voice: male
    note:
      tr: "Temel kuralları duymak ister: etiketi okumak, eldiven takmak, kimyasalları asla karıştırmamak, bezleri ayırmak. Kusmuk gibi durumları bildirdiğinizi de ekleyin."
      en: "The interviewer listens for the basic rules: read the label, wear gloves, never mix chemicals and keep cloths separate. Add that you report things such as vomit."
    modelAnswer:
      text: I read the label before I use a product, and I wear gloves. I never mix chemicals, because that can make a dangerous gas, and I never use a bottle without a label. When I disinfect something, I leave it wet for the full contact time. To stop germs, I follow the color system, so the toilet cloth never touches anything else. I take fresh cloths for every room, and I wash my hands often. If a guest has been sick in the room, I don't clean it the normal way. I call my supervisor first.
      spokenText: I reed the label before I use a product, and I wear gloves. I never mix chemicals, because that can make a dangerous gas, and I never use a bottle without a label. When I disinfect something, I leave it wet for the full contact time. To stop germs, I follow the color system, so the toilet cloth never touches anything else. I take fresh cloths for every room, and I wash my hands often. If a guest has been sick in the room, I don't clean it the normal way. I call my supervisor first.
      tr: Bir ürünü kullanmadan önce etiketini okur, eldiven takarım. Tehlikeli gaz çıkabileceği için kimyasalları asla karıştırmam; etiketsiz şişeyi de asla kullanmam. Bir yeri dezenfekte ederken temas süresi boyunca ıslak bırakırım. Mikropları önlemek için renk düzenine uyarım; böylece klozet bezi başka hiçbir yere değmez. Her oda için temiz bez alır, ellerimi sık sık yıkarım. Bir misafir odada kusmuşsa orayı her zamanki gibi temizlemem. Önce kat şefimi ararım.
    followUp:
      text: What would you do if a chemical got in your eye?
      tr: Gözünüze kimyasal kaçsa ne yapardınız?
    frame:
      text: Before I use a product, I {before}. I never mix chemicals. To stop germs, I {germs}. If a guest has been sick in the room, I call my supervisor first. {training}
      tr: Bir ürünü kullanmadan önce {before}. Kimyasalları asla karıştırmam. Mikropları önlemek için {germs}. Bir misafir odada kusmuşsa önce kat şefimi ararım. {training}
    blanks:
      - id: before
        label:
          tr: kullanmadan önce yaptığınız
          en: what you do first
        choices:
          - text: read the label and put on gloves
            tr: etiketi okur, eldiven takarım
          - text: check how much I need to use
            tr: ne kadar kullanmam gerektiğine bakarım
          - text: protect my hands and eyes
            tr: ellerimi ve gözlerimi korumaya alırım
      - id: germs
        label:
          tr: hijyen alışkanlığınız
          en: a hygiene habit
        choices:
          - text: use a different cloth for each area
            tr: her alan için ayrı bez kullanırım
          - text: change my gloves after every bathroom
            tr: her banyodan sonra eldiven değiştiririm
          - text: disinfect handles and switches
            tr: kapı kollarını ve düğmeleri dezenfekte ederim
      - id: training
        label:
          tr: eğitiminiz
          en: your training
        choices:
          - text: I have had chemical safety training.
            tr: Kimyasal güvenliği eğitimi aldım.
          - text: I have a hygiene certificate.
            tr: Hijyen sertifikam var.
          - text: I have had no training yet, so I will ask when I am not sure.
            tr: Henüz eğitim almadım; bu yüzden emin olmadığımda sorarım.
  - id: cabin-special-touch
    position: cabin
    text: How do you make a guest's stay special?
    tr: Misafirin konaklamasını nasıl özel kılarsınız?
    en: Tell me what you do for guests beyond cleaning.
    voice: female
    note:
      tr: Kabin görevlisi misafirin en sık gördüğü çalışandır ve puanları doğrudan etkiler. Küçük ayrıntıları fark ettiğinizi somut bir örnekle gösterin.
      en: Guests see their room attendant more than most staff, and it shows in the ratings. Give one real example of a small thing that you notice and act on.
    modelAnswer:
      text: A perfectly clean room comes first. After that, it's the small things. I introduce myself on the first day, learn the guests' names and ask when they would like their room cleaned. Then I pay attention. If a guest uses all the green tea, I leave extra the next day. If someone asks for a second pillow, I make sure that it is there every night. Once, a little girl left her teddy bear on the floor, so I put it in her bed with a small towel for a blanket. Her parents wrote about it in their review. It took me only one minute.
      tr: Önce tertemiz bir oda gelir. Gerisi küçük ayrıntılardır. İlk gün kendimi tanıtır, misafirlerin adlarını öğrenir, odalarının ne zaman temizlenmesini istediklerini sorarım. Sonra dikkat ederim. Misafir yeşil çayın hepsini içmişse ertesi gün fazladan bırakırım. Biri ikinci bir yastık isterse her gece yerinde olmasını sağlarım. Bir keresinde küçük bir kız oyuncak ayısını yerde bırakmıştı; ben de onu yatağına yatırıp üstüne battaniye niyetine küçük bir havlu örttüm. Ailesi yorumunda bundan söz etti. Oysa yalnızca bir dakikamı almıştı.
    followUp:
      text: How do you stay friendly when you are tired?
      tr: Yorgunken güler yüzünüzü nasıl korursunuz?
    frame:
      text: A perfectly clean room comes first. On the first day, I {first}. Then I pay attention to small things. For example, {example}. I want guests to feel {feel}.
      tr: Önce tertemiz bir oda gelir. İlk gün {first}. Sonra küçük ayrıntılara dikkat ederim. Örneğin {example}. Misafirlerin kendilerini {feel} hissetmesini isterim.
    blanks:
      - id: first
        label:
          tr: ilk gün yaptığınız
          en: what you do on the first day
        choices:
          - text: introduce myself
            tr: kendimi tanıtırım
          - text: learn the guests' names
            tr: misafirlerin adlarını öğrenirim
          - text: ask when they would like service
            tr: ne zaman temizlik istediklerini sorarım
      - id: example
        label:
          tr: örneğiniz
          en: your example
        choices:
          - text: I leave more of the tea that they like
            tr: sevdikleri çaydan fazladan bırakırım
          - text: I make towel animals for children
            tr: çocuklar için havludan hayvanlar yaparım
          - text: I leave a card on a birthday
            tr: doğum günlerinde kart bırakırım
          - text: I remember how they like their pillows
            tr: yastıklarını nasıl sevdiklerini aklımda tutarım
      - id: feel
        label:
          tr: misafirin hissetmesini istediğiniz
          en: how guests should feel
        choices:
          - text: at home
            tr: evlerinde
          - text: special
            tr: özel
          - text: safe and comfortable
            tr: güvende ve rahat
  - id: difficult-person
    text: Tell me about a time when you dealt with a difficult guest or colleague.
    tr: Zor bir misafirle ya da iş arkadaşıyla yaşadığınız bir durumu anlatın.
    en: Give a real example of a problem with a person and how you solved it.
    voice: male
    note:
      tr: "Gerçek ve kısa bir hikâye ister: durum, sizin yaptığınız, sonuç. Geçmiş zaman kullanın ve kimseyi kötülemeyin. İş deneyiminiz yoksa okuldan ya da günlük hayattan örnek verin."
      en: "The interviewer wants a short, true story: the situation, what you did and the result. Use the past tense and speak badly of nobody. With no work experience, take an example from school or daily life."
    modelAnswer:
      text: Last summer, a guest stopped me in the lobby, and he was very angry. He had asked twice for a baby bed, and nobody had brought it. It wasn't my department, but I didn't say that. I listened, I apologized and I promised to come back in ten minutes. Then I called housekeeping, and we took the bed to his room together. In the evening, I asked him if everything was all right. He thanked me and said sorry for shouting. I learned that angry people usually calm down when somebody listens and takes responsibility.
      tr: Geçen yaz bir misafir beni lobide durdurdu; çok sinirliydi. İki kez bebek yatağı istemiş, kimse getirmemişti. Benim departmanımın işi değildi ama bunu söylemedim. Dinledim, özür diledim ve on dakika içinde döneceğime söz verdim. Sonra kat hizmetlerini aradım ve yatağı odasına birlikte götürdük. Akşam her şey yolunda mı diye sordum. Teşekkür etti, bağırdığı için de özür diledi. Biri dinleyip sorumluluk aldığında sinirli insanların genellikle sakinleştiğini öğrendim.
    followUp:
      text: What would you do differently today?
      tr: Bugün olsa neyi farklı yapardınız?
    frame:
      text: "{situation} I stayed calm and {first}. Then I {action}. In the end, {result}. I learned that {lesson}."
      tr: "{situation} Sakin kaldım ve {first}. Sonra {action}. Sonunda {result}. Bu olaydan {lesson} öğrendim."
    blanks:
      - id: situation
        label:
          tr: durum
          en: the situation
        choices:
          - text: Once, a guest was angry about a long wait.
            tr: Bir keresinde bir misafir uzun süre beklediği için sinirlenmişti.
          - text: Once, a guest got the wrong order and was very upset.
            tr: Bir keresinde bir misafire yanlış sipariş gitmiş, misafir çok kızmıştı.
          - text: Once, a guest complained loudly about the room.
            tr: Bir keresinde bir misafir odasından yüksek sesle şikâyet etti.
          - text: Once, a colleague shouted at me during a busy shift.
            tr: Bir keresinde yoğun bir vardiyada bir iş arkadaşım bana bağırdı.
          - text: I have no work experience yet, but a classmate once got angry with me about a project.
            tr: Henüz iş deneyimim yok ama bir keresinde bir sınıf arkadaşım bir proje yüzünden bana kızmıştı.
      - id: first
        label:
          tr: ilk yaptığınız
          en: what you did first
        choices:
          - text: listened carefully
            tr: dikkatle dinledim
          - text: asked what was wrong
            tr: sorunun ne olduğunu sordum
          - text: said that I was sorry
            tr: özür diledim
      - id: action
        label:
          tr: çözümünüz
          en: your solution
        choices:
          - text: fixed the problem myself
            tr: sorunu kendim çözdüm
          - text: offered two solutions
            tr: iki çözüm önerdim
          - text: asked my manager for help
            tr: müdürümden yardım istedim
          - text: suggested a quiet talk
            tr: sakin bir yerde konuşmayı önerdim
      - id: result
        label:
          tr: sonuç
          en: the result
        choices:
          - text: the person thanked me
            tr: bana teşekkür etti
          - text: we understood each other better
            tr: birbirimizi daha iyi anladık
          - text: everybody was happy
            tr: herkes memnun kaldı
      - id: lesson
        label:
          tr: çıkardığınız ders
          en: what you learned
        choices:
          - text: listening is the first step
            tr: ilk adımın dinlemek olduğunu
          - text: it is important to act quickly
            tr: hızlı davranmanın önemli olduğunu
          - text: I shouldn't take things personally
            tr: olayları kişisel almamam gerektiğini
  - id: strengths-and-weakness
    text: What are your strengths, and what is one weakness?
    tr: Güçlü yönleriniz neler, bir de zayıf yönünüzü söyler misiniz?
    en: Say what you do well and what you need to improve.
    voice: female
    note:
      tr: Kendinizi tanıyıp tanımadığınıza bakar. Güçlü yönünüze örnek verin. İşe engel olmayan gerçek bir zayıf yön seçin ve onun için ne yaptığınızı söyleyin; "Zayıf yönüm yok" demeyin.
      en: The interviewer checks that you know yourself. Give an example of a strength. Choose a real weakness that doesn't stop you from doing the job, and say what you are doing about it. Never say that you have none.
    modelAnswer:
      text: My biggest strength is that I am reliable. Last season, I wasn't late once, and my manager often asked me to open in the morning. I also stay calm under pressure. When we are very busy, I don't panic. I just do one thing after another. My weakness is that I sometimes try to do everything alone, because I don't want to give my colleagues more work. But I have learned that this can make the guests wait. So now I ask for help earlier, and I have seen that the whole team works better that way.
      tr: En güçlü yönüm güvenilir olmam. Geçen sezon bir kez bile geç kalmadım; müdürüm de sabah açılışını sık sık bana verirdi. Baskı altında da sakin kalırım. Çok yoğun olduğumuzda paniğe kapılmam. İşleri sırayla yaparım. Zayıf yönüm, arkadaşlarıma iş çıkarmak istemediğim için bazen her şeyi tek başıma yapmaya çalışmam. Ama bunun misafirleri bekletebildiğini öğrendim. Bu yüzden artık daha erken yardım istiyorum ve böyle olunca bütün ekibin daha iyi çalıştığını gördüm.
    followUp:
      text: Why should we choose you and not another candidate?
      tr: Neden başka bir adayı değil de sizi seçelim?
    frame:
      text: I think I have two main strengths. {strength} I am also {second}. Of course, I have a weakness too. {weakness}
      tr: Bence iki temel güçlü yönüm var. {strength} Ayrıca {second}. Elbette zayıf bir yönüm de var. {weakness}
    blanks:
      - id: strength
        label:
          tr: güçlü yönünüz ve örneği
          en: a strength with an example
        choices:
          - text: I am reliable, so I come on time and keep my promises.
            tr: Güvenilirim; zamanında gelir, sözümü tutarım.
          - text: I am calm, so I don't panic when there is a lot to do.
            tr: Sakinim; iş çok olduğunda paniğe kapılmam.
          - text: I learn fast, so you only need to show me things once.
            tr: Çabuk öğrenirim; bir şeyi bir kez göstermeniz yeter.
          - text: I am careful, so I notice small mistakes before others do.
            tr: Dikkatliyim; küçük hataları başkalarından önce fark ederim.
      - id: second
        label:
          tr: ikinci güçlü yönünüz
          en: a second strength
        choices:
          - text: a good team player
            tr: ekip çalışmasına yatkınım
          - text: friendly with everyone
            tr: herkese karşı güler yüzlüyüm
          - text: physically fit
            tr: fiziksel olarak dayanıklıyım
          - text: very organized
            tr: çok düzenliyim
      - id: weakness
        label:
          tr: zayıf yönünüz ve çözümünüz
          en: a weakness and what you do about it
        choices:
          - text: My English isn't perfect yet, so I practice every day.
            tr: İngilizcem henüz kusursuz değil; bu yüzden her gün çalışıyorum.
          - text: I sometimes try to do everything alone, so I am learning to ask for help.
            tr: Bazen her şeyi tek başıma yapmaya çalışıyorum; bu yüzden yardım istemeyi öğreniyorum.
          - text: I am a little shy at first, so I make myself start conversations.
            tr: Başta biraz çekingenim; bu yüzden sohbeti başlatmak için kendimi zorluyorum.
          - text: I don't have much experience yet, so I ask questions and take notes.
            tr: Henüz fazla deneyimim yok; bu yüzden soru soruyor, not alıyorum.
          - text: I find it hard to say no, so I am learning to plan my time better.
            tr: Hayır demekte zorlanıyorum; bu yüzden zamanımı daha iyi planlamayı öğreniyorum.
  - id: international-team
    text: How do you work with people from other countries and cultures?
    tr: Başka ülke ve kültürlerden insanlarla nasıl çalışırsınız?
    en: Say how you get along in an international team.
    voice: male
    note:
      tr: Ekipte onlarca milletten insan olabilir. Saygılı olduğunuzu, işte ortak dili konuştuğunuzu ve anlamadığınızda sorduğunuzu duymak ister. Hiçbir millet hakkında genelleme yapmayın.
      en: A team may have dozens of nationalities. The interviewer wants to hear that you show respect, speak the common language at work and ask when you don't understand. Don't generalize about any nationality.
    modelAnswer:
      text: "I really enjoy it. At my last hotel, I worked with people from five different countries. We had different religions, food and habits, but we all wanted the same thing: a good shift and happy guests. I have a few simple rules. I speak English at work, even with Turkish colleagues, so that nobody feels left out. If I don't understand something, I ask again instead of just saying yes. I don't discuss politics at work. And I learn a few words in each person's language. When you say good morning in someone's language, you usually get a smile."
      tr: "Bundan gerçekten keyif alıyorum. Son otelimde beş farklı ülkeden insanla çalıştım. Dinlerimiz, yemeklerimiz ve alışkanlıklarımız farklıydı ama hepimiz aynı şeyi istiyorduk: iyi bir vardiya ve mutlu misafirler. Birkaç basit kuralım var. Kimse kendini dışlanmış hissetmesin diye işte Türk arkadaşlarımla bile İngilizce konuşurum. Bir şeyi anlamazsam evet deyip geçmek yerine yeniden sorarım. İş yerinde siyaset konuşmam. Herkesin dilinden de birkaç sözcük öğrenirim. Birine kendi dilinde günaydın deyince genellikle karşılığında bir gülümseme alırsınız."
    followUp:
      text: What do you do when you don't understand your supervisor?
      tr: Amirinizi anlamadığınızda ne yaparsınız?
    frame:
      text: "{experience} For me, the most important thing is {value}. At work, I {habit}. If I don't understand someone, I {clarify}. If there is a problem, I talk to the person calmly and in private."
      tr: "{experience} Benim için en önemli şey {value}. İş yerinde {habit}. Birini anlamazsam {clarify}. Bir sorun olursa o kişiyle baş başa, sakince konuşurum."
    blanks:
      - id: experience
        label:
          tr: deneyiminiz
          en: your experience
        choices:
          - text: I have worked with colleagues from several countries.
            tr: Birkaç farklı ülkeden iş arkadaşıyla çalıştım.
          - text: I have served guests from all over the world.
            tr: Dünyanın her yerinden misafire hizmet verdim.
          - text: I have friends from different cultures.
            tr: Farklı kültürlerden arkadaşlarım var.
          - text: I haven't worked in an international team yet, but I am looking forward to it.
            tr: Henüz uluslararası bir ekipte çalışmadım ama bunu dört gözle bekliyorum.
      - id: value
        label:
          tr: en önem verdiğiniz
          en: what matters most
        choices:
          - text: respect
            tr: saygı
          - text: patience
            tr: sabır
          - text: clear communication
            tr: açık iletişim
          - text: helping each other
            tr: yardımlaşma
      - id: habit
        label:
          tr: alışkanlığınız
          en: a habit of yours
        choices:
          - text: speak a language that everyone understands
            tr: herkesin anladığı dili konuşurum
          - text: treat everyone the same way
            tr: herkese eşit davranırım
          - text: try to learn a few words of each person's language
            tr: herkesin dilinden birkaç sözcük öğrenmeye çalışırım
      - id: clarify
        label:
          tr: anlamayınca yaptığınız
          en: what you do when it isn't clear
        choices:
          - text: ask them to say it again
            tr: tekrar etmesini isterim
          - text: ask them to show me
            tr: göstermesini isterim
          - text: repeat what I heard and check
            tr: duyduğumu tekrar edip teyit ederim
  - id: months-away
    track: ocean
    text: How will you cope with months away from home, in a shared cabin?
    tr: Evden aylarca uzakta, paylaşımlı bir kabinde yaşamakla nasıl başa çıkacaksınız?
    en: Say how you will manage a long contract with little private space.
    voice: female
    note:
      tr: Kontratı yarıda bırakıp bırakmayacağınızı anlamaya çalışır. "Hiç özlemem" demeyin. Ailenizin desteğini ve özlemle başa çıkmak için somut planınızı anlatın.
      en: The interviewer is judging whether you will finish the contract. Don't say that you won't miss home. Talk about your family's support and a practical plan for hard days.
    modelAnswer:
      text: Of course I will miss my family, but we have talked about it, and they support my decision. It also isn't my first time away. For the last three summers, I lived in staff housing, far from home, and I shared a room with three other people. I learned to keep my things tidy and to be quiet when someone is sleeping. When I feel homesick, I don't stay alone. I eat with my colleagues, go to the gym and call home once or twice a week. I have always finished my contracts, and I plan to finish this one.
      tr: Elbette ailemi özleyeceğim ama bunu konuştuk ve kararımı destekliyorlar. Evden ilk ayrılışım da değil. Son üç yaz evden uzakta, personel lojmanında kaldım ve odamı üç kişiyle paylaştım. Eşyalarımı düzenli tutmayı, biri uyurken sessiz olmayı öğrendim. Evi özlediğimde yalnız kalmam. İş arkadaşlarımla yemek yer, spor salonuna gider, haftada bir iki kez evi ararım. Bugüne kadar bütün kontratlarımı tamamladım; bunu da tamamlamak niyetindeyim.
    followUp:
      text: What would you do if you had a problem with your cabin mate?
      tr: Kabin arkadaşınızla sorun yaşasanız ne yapardınız?
    frame:
      text: I know that I will miss home sometimes. {family} {away} In a shared cabin, I will {cabin}. On hard days, I will {cope}. I plan to finish my contract.
      tr: Zaman zaman evimi özleyeceğimi biliyorum. {family} {away} Paylaşımlı kabinde {cabin}. Zor günlerde {cope}. Kontratımı tamamlamak niyetindeyim.
    blanks:
      - id: family
        label:
          tr: ailenizin tutumu
          en: your family's view
        choices:
          - text: My family supports my decision.
            tr: Ailem kararımı destekliyor.
          - text: My partner and I have planned this together.
            tr: Bunu eşimle birlikte planladık.
          - text: I have thought about it carefully, and I am free to travel.
            tr: Bunu iyice düşündüm, seyahat etmeme de bir engel yok.
      - id: away
        label:
          tr: evden uzak kalma deneyiminiz
          en: your time away from home
        choices:
          - text: I have lived in staff housing before.
            tr: Daha önce personel lojmanında kaldım.
          - text: I lived in a dormitory as a student.
            tr: Öğrenciyken yurtta kaldım.
          - text: I was away from home during my military service.
            tr: Askerlikte evden uzak kaldım.
          - text: I have already completed a contract at sea.
            tr: Denizde bir kontratı tamamladım bile.
          - text: It will be my first time away, but I adapt quickly.
            tr: Evden ilk kez ayrılacağım ama çabuk uyum sağlarım.
      - id: cabin
        label:
          tr: kabinde yapacağınız
          en: how you will share
        choices:
          - text: keep my things tidy
            tr: eşyalarımı düzenli tutacağım
          - text: be quiet when my cabin mate is sleeping
            tr: arkadaşım uyurken sessiz olacağım
          - text: agree on simple rules on the first day
            tr: ilk günden basit kurallar üzerinde anlaşacağım
      - id: cope
        label:
          tr: zor günlerde yapacağınız
          en: what will help
        choices:
          - text: call my family
            tr: ailemi arayacağım
          - text: do some exercise
            tr: spor yapacağım
          - text: spend time with my colleagues
            tr: iş arkadaşlarımla vakit geçireceğim
          - text: remember why I came
            tr: neden geldiğimi hatırlayacağım
  - id: helping-everywhere
    track: river
    text: On our ships, everyone helps with luggage and loading. How do you feel about that?
    tr: Gemilerimizde bagaja ve malzeme yüklemeye herkes yardım eder. Buna nasıl bakıyorsunuz?
    en: Say if you are ready to do jobs outside your own position.
    voice: male
    note:
      tr: Nehir gemisinde ekip küçüktür; "Bu benim işim değil" diyen biri istenmez. İstekli olduğunuzu bir örnekle gösterin. Kaldıramayacağınız yük varsa dürüstçe söyleyin.
      en: A river crew is small, and nobody wants to hear "That's not my job". Show with an example that you are willing. If you can't lift heavy things, say so honestly.
    modelAnswer:
      text: That's fine with me. I know that a river ship has a small crew, so nobody can say, "That's not my job." I worked in a small family hotel, and it was the same there. In one day, I sometimes served breakfast, carried suitcases and helped to unload the vegetable truck. I actually liked it, because I got to know everyone, and the work was finished faster. I am fit, and I know how to lift safely, with my legs and not my back. If something is too heavy for one person, I ask a colleague to carry it with me.
      tr: Benim için sorun değil. Nehir gemisinde mürettebatın az olduğunu biliyorum; kimse "Bu benim işim değil" diyemez. Küçük bir aile otelinde çalıştım, orada da böyleydi. Bazen aynı gün içinde kahvaltı servisi yapar, bavul taşır, sebze kamyonunun boşaltılmasına yardım ederdim. Aslında hoşuma da giderdi, çünkü herkesi tanıyordum ve iş daha çabuk bitiyordu. Formdayım; yükü belimle değil bacaklarımla, güvenli biçimde kaldırmayı biliyorum. Bir şey tek kişi için fazla ağırsa bir arkadaşımdan birlikte taşımayı isterim.
    followUp:
      text: How do you get along with the same small team for a whole season?
      tr: Bütün sezon aynı küçük ekiple nasıl geçinirsiniz?
    frame:
      text: That's fine with me. In a small crew, {why}. {example} {lifting} When my own work is finished, I ask who needs help.
      tr: Benim için sorun değil. Küçük bir ekipte {why}. {example} {lifting} Kendi işim bitince kimin yardıma ihtiyacı olduğunu sorarım.
    blanks:
      - id: why
        label:
          tr: nedeniniz
          en: your reason
        choices:
          - text: everybody has to help
            tr: herkesin yardım etmesi gerekir
          - text: the work goes faster together
            tr: iş birlikte daha çabuk biter
          - text: we all depend on each other
            tr: hepimiz birbirimize bağlıyız
      - id: example
        label:
          tr: örneğiniz
          en: your example
        choices:
          - text: In my last job, I often helped other departments.
            tr: Son işimde diğer departmanlara sık sık yardım ederdim.
          - text: I have done many different jobs in a small hotel.
            tr: Küçük bir otelde birçok farklı iş yaptım.
          - text: I grew up helping in my family's business.
            tr: Ailemin işine yardım ederek büyüdüm.
          - text: I have no work experience yet, but I like learning different jobs.
            tr: Henüz iş deneyimim yok ama farklı işler öğrenmeyi severim.
      - id: lifting
        label:
          tr: yük taşıma durumunuz
          en: lifting
        choices:
          - text: I am fit, and I can carry heavy things.
            tr: Formdayım, ağır yük taşıyabilirim.
          - text: I know how to lift safely.
            tr: Yükü güvenli kaldırmayı bilirim.
          - text: I can't lift very heavy things alone, but I can work with a partner.
            tr: Çok ağır yükleri tek başıma kaldıramam ama biriyle birlikte taşıyabilirim.
  - id: shifts-and-start
    track: hotel
    text: Can you work shifts, weekends and holidays, and when can you start?
    tr: Vardiyalı, hafta sonları ve bayramlarda çalışabilir misiniz? Ne zaman başlayabilirsiniz?
    en: Tell me which hours you can work and your first possible day.
    voice: female
    note:
      tr: Çizelgeye uyup uymayacağınızı ve sezon sonuna kadar kalıp kalmayacağınızı öğrenmek ister. Bir kısıtınız, ihbar süreniz ya da vize ihtiyacınız varsa şimdi söyleyin.
      en: The interviewer needs to know if you fit the schedule and will stay to the end of the season. If you have a limit, a notice period or need a visa, say so now.
    modelAnswer:
      text: Yes, I can. I know that a hotel is busiest when other people are on vacation, so weekends and holidays are normal working days for me. I have worked early, late and split shifts. I like the early shift best, but I am flexible. It helps me if I get the schedule about a week before. I have to give one month's notice at my current job, because I want to leave in the right way. After that, I can start as soon as my work permit is ready, and I can stay until the end of the season. I would be happy to come back next year, too.
      tr: Evet, çalışabilirim. Otelin en yoğun zamanının başkalarının tatili olduğunu biliyorum; bu yüzden hafta sonları ve bayramlar benim için normal iş günüdür. Sabah, akşam ve aralı vardiyalarda çalıştım. En çok sabah vardiyasını severim ama esneğim. Çizelgeyi bir hafta kadar önceden almak işimi kolaylaştırır. Şimdiki işimden düzgün ayrılmak istediğim için bir ay önceden haber vermem gerekiyor. Ondan sonra çalışma iznim çıkar çıkmaz başlayabilir, sezon sonuna kadar kalabilirim. Gelecek yıl da seve seve gelirim.
    followUp:
      text: Would you need a room in our staff housing?
      tr: Personel lojmanımızda odaya ihtiyacınız olur mu?
    frame:
      text: I know that weekends and holidays are busy days in a hotel, and I can work then. {shifts} I can start {start}. I would like to stay {stay}.
      tr: Hafta sonlarının ve bayramların otelde yoğun geçtiğini biliyorum; o günlerde çalışabilirim. {shifts} İşe {start} başlayabilirim. Burada {stay} kalmak isterim.
    blanks:
      - id: shifts
        label:
          tr: vardiya tercihiniz
          en: your shifts
        choices:
          - text: Any shift is fine for me.
            tr: Her vardiya bana uyar.
          - text: I prefer early shifts, but I am flexible.
            tr: Sabah vardiyasını tercih ederim ama esneğim.
          - text: I prefer late shifts, but I am flexible.
            tr: Akşam vardiyasını tercih ederim ama esneğim.
          - text: I can work any shift except nights.
            tr: Gece dışında her vardiyada çalışabilirim.
      - id: start
        label:
          tr: başlama zamanınız
          en: when you can start
        choices:
          - text: immediately
            tr: hemen
          - text: in two weeks
            tr: iki hafta sonra
          - text: in one month
            tr: bir ay sonra
          - text: as soon as my work permit is ready
            tr: çalışma iznim çıkar çıkmaz
          - text: when I finish school
            tr: okulum bitince
      - id: stay
        label:
          tr: kalma süreniz
          en: how long you will stay
        choices:
          - text: until the end of the season
            tr: sezon sonuna kadar
          - text: for at least a year
            tr: en az bir yıl
          - text: for many years
            tr: uzun yıllar
  - id: your-questions
    text: Do you have any questions for us?
    tr: Sizin bize sormak istediğiniz bir şey var mı?
    en: Now it is your turn to ask about the job.
    voice: male
    note:
      tr: '"Hayır" demeyin; bir iki soru ilginizi gösterir. Önce işi ve eğitimi sorun, maaşla ve izinle başlamayın. Sonraki adımı öğrenip teşekkür ederek bitirin.'
      en: Don't say no, because a question or two shows interest. Ask about the work and the training before pay or time off. Find out the next step, and end with thanks.
    modelAnswer:
      text: Yes, thank you, I have three short questions. First, what training do new employees get in their first weeks? I would like to prepare before I start. Second, I hope to stay with one company for a long time, so I would like to know how people can move up from this position. And finally, what is the next step, and when can I expect to hear from you? I also want to thank you for your time today. After our conversation, I am even more interested in the job, and I would be very happy to join your team.
      tr: Evet, teşekkür ederim, üç kısa sorum var. Birincisi, yeni çalışanlar ilk haftalarında nasıl bir eğitim alıyor? Başlamadan önce hazırlanmak isterim. İkincisi, tek bir şirkette uzun süre kalmayı umuyorum; bu yüzden bu pozisyonda nasıl yükselebileceğimi öğrenmek isterim. Son olarak, bir sonraki adım nedir ve sizden ne zaman haber alabilirim? Bugün zaman ayırdığınız için de teşekkür etmek istiyorum. Görüşmemizden sonra işe ilgim daha da arttı; ekibinize katılmaktan çok mutlu olurum.
    followUp:
      text: Is there anything else that we should know about you?
      tr: Sizinle ilgili bilmemiz gereken başka bir şey var mı?
    frame:
      text: Yes, I have two questions. {job} {practical} Thank you for your time today. {closing}
      tr: Evet, iki sorum var. {job} {practical} Bugün zaman ayırdığınız için teşekkür ederim. {closing}
    blanks:
      - id: job
        label:
          tr: işle ilgili sorunuz
          en: a question about the job
        choices:
          - text: What training do new employees get?
            tr: Yeni çalışanlar nasıl bir eğitim alıyor?
          - text: What does a normal working day look like?
            tr: Sıradan bir iş günü nasıl geçiyor?
          - text: How can people move up from this position?
            tr: Bu pozisyonda yükselme imkânları neler?
          - text: How big is the team that I would work in?
            tr: Çalışacağım ekip kaç kişilik?
      - id: practical
        label:
          tr: süreçle ilgili sorunuz
          en: a practical question
        choices:
          - text: And what is the next step?
            tr: Peki, bir sonraki adım nedir?
          - text: And when can I expect to hear from you?
            tr: Bir de sizden ne zaman haber alabilirim?
          - text: And which documents should I prepare?
            tr: Bir de hangi belgeleri hazırlamalıyım?
          - text: And how long is the first contract?
            tr: Bir de ilk kontrat ne kadar sürüyor?
      - id: closing
        label:
          tr: kapanış cümleniz
          en: your last sentence
        choices:
          - text: I would be very happy to join your team.
            tr: Ekibinize katılmaktan çok mutlu olurum.
          - text: I am very interested in this job.
            tr: Bu işi gerçekten istiyorum.
          - text: It was a pleasure to meet you.
            tr: Sizinle tanıştığıma çok memnun oldum.
