situations:
  - title:
      text: When you don't understand
      tr: Anlamadığınızda
    image: fluent-emoji-flat:thinking-face
    phrases:
      - id: p1
        text: Sorry, I didn't understand.
        tr: Kusura bakmayın, anlamadım.
        en: I'm sorry, that wasn't clear to me.
      - id: p2
        text: Could you say that again, please?
        tr: Tekrar eder misiniz lütfen?
        en: Please repeat it.
      - id: p3
        text: Could you speak more slowly, please?
        tr: Biraz daha yavaş konuşur musunuz lütfen?
        en: Please don't talk so fast.
      - id: p4
        text: Sorry, I couldn't hear you.
        tr: Pardon, sizi duyamadım.
        en: It was too quiet or too noisy for me.
      - id: p5
        text: Could you write it down for me?
        tr: Yazabilir misiniz?
        en: Please put it on paper.
      - id: p6
        text: Can you show me, please?
        tr: Bana gösterebilir misiniz?
        en: Please let me see it.
      - id: p7
        text: What does that mean?
        tr: Bu ne demek?
        en: Please explain that word.
      - id: p8
        text: What is this called in English?
        tr: Bunun İngilizcesi ne?
        en: Tell me the English word for this.
      - id: p9
        text: I only speak a little English.
        tr: İngilizcem iyi değil, çok az biliyorum.
        en: My English is not very good yet.
      - id: p10
        text: I'll get a colleague who can help.
        tr: Yardımcı olabilecek bir arkadaşımı çağırayım.
        en: I will bring another staff member.
      - id: p11
        text: Did I get that right?
        tr: Doğru anlamış mıyım?
        en: Is that what you said?
      - id: p12
        text: Okay, I understand.
        tr: Tamam, anladım.
        en: Yes, it is clear now.
      - id: p13
        text: I don't know, but I'll find out.
        tr: Bilmiyorum ama sorup öğreneyim.
        en: I will ask someone for the answer.
      - id: p14
        text: I'm not sure. Let me check.
        tr: Emin değilim, kontrol edeyim.
        en: I will look before I answer.
  - title:
      text: Emergencies and safety
      tr: Acil durum ve emniyet
    image: fluent-emoji-flat:police-car-light
    phrases:
      - id: p128
        text: Help! This is an emergency!
        tr: İmdat, yardım edin! Acil durum!
        en: Come quickly, there is danger!
      - id: p129
        text: Call a doctor, quickly!
        tr: Çabuk doktor çağırın!
        en: Get medical help now!
      - id: p130
        text: Call security!
        tr: Güvenliği çağırın!
        en: Get the guards!
      - id: p131
        text: Fire! Sound the alarm!
        tr: Yangın var! Alarma basın!
        en: Something is burning! Warn everyone!
      - id: p132
        text: I can smell smoke.
        tr: Duman (yanık) kokusu geliyor.
        en: I think something is burning.
      - id: p133
        text: Man overboard!
        tr: Denize adam düştü!
        en: A person has fallen off the ship!
        note:
          tr: Bağırın, can simidi atın, köprüüstüne haber verin ve kişiyi gözden kaçırmayın.
          en: Shout, throw a lifebuoy, tell the bridge and keep watching the person.
      - id: p134
        text: Someone has collapsed and isn't breathing.
        tr: Biri bayıldı, nefes almıyor.
        en: A person has fallen down, and their breath has stopped.
      - id: p135
        text: Please stay calm. Help is coming.
        tr: Lütfen sakin olun, yardım geliyor.
        en: Don't panic. People are on the way.
      - id: p136
        text: Please go to your muster station.
        tr: Lütfen toplanma yerinize gidin.
        en: Walk to your emergency meeting place.
      - id: p137
        text: Put on your life jacket.
        tr: Can yeleğinizi giyin.
        en: Wear the vest that keeps you up in water.
      - id: p138
        text: Don't use the elevators. Take the stairs.
        tr: Asansörleri kullanmayın, merdivenden gidin.
        en: Walk, because the lifts aren't safe.
      - id: p139
        text: The emergency exit is this way.
        tr: Acil çıkış bu tarafta.
        en: Come here to get out safely.
      - id: p140
        text: This is only a drill.
        tr: Bu yalnızca bir tatbikat.
        en: It is practice, not real danger.
        note:
          tr: Yalnızca tatbikat olduğu anons edildiyse söyleyin.
          en: Say this only when a drill has been announced.
      - id: p141
        text: Be careful, the floor is wet.
        tr: Dikkat edin, yer ıslak ve kaygan.
        en: Walk slowly, or you may slip.
      - id: p142
        text: Watch your step, and hold the handrail.
        tr: Basamağa dikkat edin, tırabzana tutunun.
        en: Look where you walk, and keep a hand on the rail.
  - title:
      text: Greetings and thanks
      tr: Selamlaşma ve teşekkür
    image: fluent-emoji-flat:waving-hand
    phrases:
      - id: p15
        text: Good morning! Did you sleep well?
        tr: Günaydın! İyi uyudunuz mu?
        en: Hello! Did you have a good night?
      - id: p16
        text: Good afternoon.
        tr: İyi günler. (öğleden sonra selamı)
        en: Hello, after twelve noon.
      - id: p17
        text: Good evening.
        tr: İyi akşamlar.
        en: Hello, after about six.
        note:
          tr: Karşılarken söylenir. "Good night" yalnızca ayrılırken kullanılır.
          en: This is a greeting. "Good night" is only for leaving.
      - id: p18
        text: Hello, and welcome!
        tr: Merhaba, hoş geldiniz!
        en: We are glad that you are here.
      - id: p19
        text: How are you today?
        tr: Bugün nasılsınız?
        en: Is your day going well?
      - id: p20
        text: Very well, thank you. And you?
        tr: İyiyim, teşekkür ederim. Ya siz?
        en: I'm fine, thanks. How about you?
      - id: p21
        text: Nice to meet you.
        tr: Tanıştığımıza memnun oldum.
        en: I am happy to know you.
      - id: p22
        text: I'm from Türkiye. Where are you from?
        tr: Türküm, Türkiye'den geliyorum. Siz nerelisiniz?
        en: I am Turkish. What is your country?
      - id: p23
        text: Thank you very much.
        tr: Çok teşekkür ederim, sağ olun.
        en: Thanks a lot.
      - id: p24
        text: You're welcome.
        tr: Rica ederim, bir şey değil.
        en: The polite answer to "thank you".
      - id: p25
        text: That's very kind of you.
        tr: Çok naziksiniz. (bahşiş ya da iltifat için teşekkür)
        en: Thank you for the tip or the nice words.
      - id: p26
        text: Have a nice day!
        tr: İyi günler dilerim!
        en: I hope your day is good.
      - id: p27
        text: Have fun!
        tr: İyi eğlenceler!
        en: Have a good time.
      - id: p28
        text: Enjoy your stay!
        tr: İyi tatiller!
        en: Have a good vacation with us.
      - id: p29
        text: Good night. Sleep well.
        tr: İyi geceler, iyi uykular.
        en: Goodbye, at bedtime.
      - id: p30
        text: Goodbye, and have a safe trip!
        tr: Güle güle, iyi yolculuklar!
        en: Bye, and travel safely.
      - id: p31
        text: We hope to see you again.
        tr: Yine bekleriz.
        en: Please come back one day.
      - id: p32
        text: Happy birthday!
        tr: Doğum gününüz kutlu olsun!
        en: Best wishes for the day you were born.
      - id: p33
        text: Congratulations!
        tr: Tebrikler!
        en: I am happy about your good news.
  - title:
      text: Helping a guest
      tr: Misafire yardım ederken
    image: fluent-emoji-flat:person-tipping-hand
    phrases:
      - id: p34
        text: How can I help you?
        tr: Buyurun, nasıl yardımcı olabilirim?
        en: What can I do for you?
      - id: p35
        text: Of course, with pleasure.
        tr: Tabii ki, memnuniyetle.
        en: Yes, I am happy to do it.
      - id: p36
        text: One moment, please.
        tr: Bir dakika bekleyin lütfen.
        en: Please wait a little.
      - id: p37
        text: I'll be right back.
        tr: Hemen geliyorum.
        en: I will return very soon.
      - id: p38
        text: I'll bring it right away.
        tr: Hemen getiriyorum.
        en: You will have it in a moment.
      - id: p39
        text: I'll take care of it.
        tr: Ben ilgilenirim, hallederim.
        en: I will do it for you.
      - id: p40
        text: Here you are.
        tr: Buyurun. (bir şey uzatırken)
        en: This is for you.
      - id: p41
        text: Do you need anything else?
        tr: Başka bir isteğiniz (ihtiyacınız) var mı?
        en: Can I do more for you?
      - id: p42
        text: I'll let you know.
        tr: Size haber veririm.
        en: I will tell you when I have news.
      - id: p43
        text: Please ask at the front desk.
        tr: Lütfen resepsiyona sorun.
        en: Reception can help with that.
      - id: p44
        text: Can I carry that for you?
        tr: Taşımanıza yardım edeyim mi?
        en: Let me take that heavy thing.
      - id: p45
        text: Shall I take a photo of you?
        tr: Fotoğrafınızı çekeyim mi?
        en: Do you want a picture of all of you?
      - id: p46
        text: After you.
        tr: Önden buyurun.
        en: Please go first.
  - title:
      text: Apologizing and saying no
      tr: Özür dilemek ve hayır demek
    image: fluent-emoji-flat:folded-hands
    phrases:
      - id: p47
        text: I'm very sorry.
        tr: Çok özür dilerim.
        en: I really apologize.
      - id: p48
        text: Excuse me, may I get past?
        tr: Affedersiniz, geçebilir miyim?
        en: Please let me through.
      - id: p49
        text: Sorry to keep you waiting.
        tr: Beklettiğim için özür dilerim.
        en: I apologize for the long wait.
      - id: p50
        text: Sorry to disturb you.
        tr: Rahatsız ettiğim için özür dilerim.
        en: I apologize for interrupting.
      - id: p51
        text: That was my mistake.
        tr: Benim hatam.
        en: I did it wrong.
      - id: p52
        text: It won't happen again.
        tr: Bir daha olmayacak.
        en: This was the last time.
      - id: p53
        text: You're right. I'll fix it now.
        tr: Haklısınız, hemen düzeltiyorum.
        en: That is true, and I will correct it.
      - id: p54
        text: No problem. Don't worry.
        tr: Sorun değil, merak etmeyin.
        en: It's okay.
      - id: p55
        text: I'm afraid that isn't possible.
        tr: Maalesef bu mümkün değil.
        en: Sorry, we can't do that.
      - id: p56
        text: I'm sorry, I'm not allowed to do that.
        tr: Üzgünüm, buna yetkim yok.
        en: The rules don't let me.
      - id: p57
        text: Let me call my manager.
        tr: Müdürümü çağırayım.
        en: I will get my boss.
      - id: p58
        text: Thank you for telling me.
        tr: Haber verdiğiniz için teşekkürler.
        en: It is good that you said this.
      - id: p59
        text: Sorry, smoking isn't allowed here.
        tr: Kusura bakmayın, burada sigara içmek yasak.
        en: Please don't smoke in this place.
      - id: p60
        text: Sorry, this area is for staff only.
        tr: Kusura bakmayın, buraya yalnızca personel girebilir.
        en: Guests can't come in here.
  - title:
      text: Giving directions
      tr: Yol tarifi
    image: fluent-emoji-flat:compass
    phrases:
      - id: p61
        text: Please follow me. It's this way.
        tr: Lütfen beni takip edin, bu taraftan.
        en: Come with me, and I will show you.
      - id: p62
        text: Go straight ahead.
        tr: Düz gidin.
        en: Keep walking and don't turn.
      - id: p63
        text: Turn left.
        tr: Sola dönün.
        en: Go to the left side.
      - id: p64
        text: Turn right.
        tr: Sağa dönün.
        en: Go to the right side.
      - id: p65
        text: It's at the end of the hallway.
        tr: Koridorun sonunda.
        en: Walk until the corridor ends.
      - id: p66
        text: The restrooms are over there.
        tr: Tuvaletler şu tarafta.
        en: The toilets are in that direction.
      - id: p67
        text: The elevator is around the corner.
        tr: Asansör köşeyi dönünce.
        en: Turn the corner and you will see the lift.
      - id: p68
        text: Take the stairs up one floor.
        tr: Merdivenden bir üst kata çıkın.
        en: Walk up to the next level.
      - id: p69
        text: It's one deck down.
        tr: Bir alt katta (alt güvertede).
        en: It is on the ship's floor below this one.
      - id: p70
        text: It's at the front of the ship.
        tr: Geminin ön tarafında.
        en: It is forward.
      - id: p71
        text: It's at the back of the ship.
        tr: Geminin arka tarafında.
        en: It is aft.
      - id: p72
        text: The restaurant is next to the lobby.
        tr: Restoran lobinin yanında.
        en: You can eat beside the entrance hall.
      - id: p73
        text: The pool is on the top deck.
        tr: Havuz en üst güvertede.
        en: You can swim on the highest floor.
      - id: p74
        text: Excuse me, where is the restroom?
        tr: Affedersiniz, tuvalet nerede?
        en: I am looking for the toilet.
      - id: p75
        text: I'm lost. How do I get there?
        tr: Kayboldum. Oraya nasıl giderim?
        en: I don't know the way. Please tell me.
  - title:
      text: Time and shifts
      tr: Saat ve vardiya
    image: fluent-emoji-flat:alarm-clock
    phrases:
      - id: p76
        text: What time is it?
        tr: Saat kaç?
        en: Please tell me the time.
      - id: p77
        text: It will take about five minutes.
        tr: Yaklaşık beş dakika sürer.
        en: You need to wait five minutes or so.
      - id: p78
        text: It opens at seven and closes at ten.
        tr: Yedide açılıyor, onda kapanıyor.
        en: The hours are 7:00 to 10:00.
      - id: p79
        text: Sorry, it's closed right now.
        tr: Maalesef şu anda kapalı.
        en: It isn't open at the moment.
      - id: p80
        text: What time do I start tomorrow?
        tr: Yarın saat kaçta başlıyorum?
        en: When must I be at work tomorrow?
      - id: p81
        text: When does my shift end?
        tr: Vardiyam (mesaim) ne zaman bitiyor?
        en: What time can I stop work?
      - id: p82
        text: Can I take my break now?
        tr: Şimdi molaya çıkabilir miyim?
        en: Is this a good time for my rest?
      - id: p83
        text: When is my day off?
        tr: İzin günüm ne zaman?
        en: Which day am I free?
      - id: p84
        text: Could I have tomorrow off?
        tr: Yarın izin alabilir miyim?
        en: May I stay away from work tomorrow?
      - id: p85
        text: Can we swap shifts?
        tr: Vardiyaları değişebilir miyiz?
        en: Can you work my hours if I work yours?
      - id: p86
        text: Sorry I'm late.
        tr: Geç kaldım, özür dilerim.
        en: I apologize for not being on time.
      - id: p87
        text: I worked two hours of overtime.
        tr: İki saat fazla mesai yaptım.
        en: I stayed two hours longer.
      - id: p88
        text: I haven't had my rest hours.
        tr: Dinlenme saatlerimi kullanamadım.
        en: I didn't get enough time off between shifts.
  - title:
      text: With the team
      tr: Ekiple
    image: illustrations:coworkers
    phrases:
      - id: p89
        text: I'm new here. It's my first day.
        tr: Burada yeniyim, bugün ilk günüm.
        en: I started this job today.
      - id: p90
        text: What's your name?
        tr: Adın ne?
        en: What should I call you?
      - id: p91
        text: Can you help me, please?
        tr: Bana yardım eder misin?
        en: I need a hand.
      - id: p92
        text: Do you need any help?
        tr: Yardım lazım mı?
        en: Can I give you a hand?
      - id: p93
        text: What should I do next?
        tr: Şimdi ne yapayım?
        en: Give me my next job.
      - id: p94
        text: How does this work?
        tr: Bu nasıl çalışıyor, nasıl kullanılıyor?
        en: Show me how to use this.
      - id: p95
        text: Where should I put this?
        tr: Bunu nereye koyayım?
        en: What is the right place for this?
      - id: p96
        text: I can't find it. Where is it?
        tr: Bulamıyorum. Nerede?
        en: I looked, but I don't see it.
      - id: p97
        text: I've finished. Can I go now?
        tr: İşim bitti. Çıkabilir miyim?
        en: My work is done. May I leave?
      - id: p98
        text: I haven't finished yet.
        tr: Henüz bitirmedim.
        en: I am still working on it.
      - id: p99
        text: Can you cover for me for five minutes?
        tr: Beş dakika yerime bakar mısın?
        en: Please do my job for a short time.
      - id: p100
        text: I need to go to the restroom.
        tr: Tuvalete gitmem gerekiyor.
        en: I must use the toilet.
      - id: p101
        text: Where is the supervisor?
        tr: Şef (amir) nerede?
        en: I am looking for our team leader.
      - id: p102
        text: This is broken. It isn't working.
        tr: Bu bozuk, çalışmıyor.
        en: Something is wrong with this thing.
      - id: p103
        text: Have a good shift!
        tr: Kolay gelsin, iyi çalışmalar!
        en: I hope work goes well.
        note:
          tr: '"Kolay gelsin"in tam karşılığı yoktur; işe başlayan arkadaşınıza bunu söyleyebilirsiniz.'
          en: Say it to a coworker who is starting work.
      - id: p104
        text: Good job! See you tomorrow.
        tr: Eline sağlık! Yarın görüşürüz.
        en: You worked well. Bye until tomorrow.
  - title:
      text: Pay, papers and crew life
      tr: Maaş, evrak ve personel hayatı
    image: illustrations:pay-slip
    phrases:
      - id: p105
        text: Can I talk to you in private?
        tr: Sizinle özel konuşabilir miyim?
        en: I want to speak with you alone.
      - id: p106
        text: When do we get paid?
        tr: Maaş ne zaman yatıyor?
        en: Which day is payday?
      - id: p107
        text: I think there's a mistake in my pay.
        tr: Sanırım maaşım eksik ya da yanlış yatmış.
        en: My salary doesn't look right.
      - id: p108
        text: I've lost my ID card.
        tr: Personel kartımı kaybettim.
        en: I can't find my staff card.
      - id: p109
        text: I need a uniform in a different size.
        tr: Başka beden üniforma lazım.
        en: These work clothes don't fit.
      - id: p110
        text: Where does the staff eat?
        tr: Personel yemekhanesi nerede?
        en: I am looking for the crew mess or canteen.
      - id: p111
        text: Can I go ashore today?
        tr: Bugün karaya (limana) çıkabilir miyim?
        en: May I leave the ship today?
      - id: p112
        text: How do I connect to the internet?
        tr: İnternete nasıl bağlanırım?
        en: I want to get online.
      - id: p113
        text: Please stop. I don't like that.
        tr: Lütfen yapmayın, bundan rahatsız oluyorum.
        en: Don't do that to me.
      - id: p114
        text: I want to report harassment.
        tr: Taciz şikâyetinde bulunmak istiyorum.
        en: Someone is treating me badly, and I want to make a complaint.
  - title:
      text: Illness and injury
      tr: Hastalık ve yaralanma
    image: fluent-emoji-flat:face-with-thermometer
    phrases:
      - id: p115
        text: I'm sick. I don't feel well.
        tr: Hastayım, kendimi iyi hissetmiyorum.
        en: I am ill.
      - id: p116
        text: I need to see a doctor.
        tr: Doktora gitmem gerekiyor.
        en: I must get medical help.
      - id: p117
        text: I have a fever and a sore throat.
        tr: Ateşim var, boğazım ağrıyor.
        en: My body is hot, and it hurts to swallow.
      - id: p118
        text: I've been vomiting, and I have diarrhea.
        tr: Kusuyorum ve ishalim var.
        en: My stomach is very upset.
        note:
          tr: İlk belirtide işi bırakın ve bildirin.
          en: Stop work and report it at the first sign.
      - id: p119
        text: I feel sick to my stomach.
        tr: Midem bulanıyor.
        en: I think I may throw up.
      - id: p120
        text: I have a headache.
        tr: Başım ağrıyor.
        en: My head hurts.
      - id: p121
        text: I feel dizzy.
        tr: Başım dönüyor.
        en: The room seems to turn.
      - id: p122
        text: My back hurts.
        tr: Belim (sırtım) ağrıyor.
        en: I have back pain.
      - id: p123
        text: I'm seasick.
        tr: Beni deniz tuttu.
        en: The ship's movement makes me ill.
      - id: p124
        text: I fell and hurt myself.
        tr: Düştüm, yaralandım.
        en: I had a fall and I am injured.
      - id: p125
        text: Where is the first aid kit?
        tr: İlk yardım çantası nerede?
        en: I need the box with bandages.
      - id: p126
        text: Are you all right? Shall I call a doctor?
        tr: İyi misiniz? Doktor çağırayım mı?
        en: Do you need medical help?
      - id: p127
        text: I hope you feel better soon.
        tr: Geçmiş olsun.
        en: Get well quickly.
