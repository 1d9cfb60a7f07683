{{define "title"}}Kullanım koşulları{{end}}
{{define "content"}}
	<h1>Kullanım koşulları</h1>
	<p>Bu koşullar, sizinle Gangway’i işleten {{template "operator" .}} arasında geçerlidir. Hesap oluşturarak koşulları kabul etmiş olursunuz.</p>

	<h2>Gangway nedir?</h2>
	<p>Gangway, otel ve yolcu gemisi işleri için İngilizce ve Almanca öğretir. İşe yerleştirme acentesi değildir; iş, vize veya sınav sonucu vaat etmez.</p>
	<p>Dersleri öğretmenler değil, yapay zekâ modelleri yazmış ve gözden geçirmiştir; seslerin çoğu yapaydır. Derslerde hata olabilir; hataları uygulamadan bildirebilirsiniz. Dersler, işvereninizin güvenlik, sağlık veya hijyen eğitiminin yerini tutmaz.</p>

	<h2>Hesabınız</h2>
	<p>Her hesap tek kişiliktir. E-postalarınızı okuyabilen herkes hesabınıza girebilir; e-postanızı ve kodlarınızı kimseyle paylaşmayın. Uygulamaya yazdıklarınız size aittir; bunları nasıl sakladığımızı <a href="{{.GetPageURL "privacy"}}">gizlilik sayfasında</a> bulabilirsiniz.</p>

	<h2>Paketler ve iade</h2>
	<ul>
		<li>Premium ve Gold, ödemeden önce gösterilen fiyatla 1, 3 veya 6 ay için peşin ödenir. Hiçbir paket kendiliğinden yenilenmez.
		<li>Yeni aylar mevcut sürenize eklenir. Gold hemen başlar; kalan Premium günleriniz ardından devam eder.
		<li>Paket bitince ücretli içerik kilitlenir. İlerlemeniz, tekrar kartlarınız ve sertifikalarınız kalır.
		<li>İade için {{template "contact" .}} adresine yazın. Ücreti iade edilen paket sona erer. Varsa cayma hakkı dâhil, tüketici mevzuatından doğan haklarınız saklıdır.
	</ul>

	<h2>Sertifikalar</h2>
	<p>Sertifika, Gangway’in çevrim içi sınavlarından birini geçtiğinizi gösterir. Sınav gözetimsizdir, konuşma ve yazmayı ölçmez; resmî bir CEFR sınavı değildir. Sınava kendiniz, gerçek adınızla girin. Başka türlü alınan sertifikaları iptal edebiliriz.</p>

	<h2>Adil kullanım</h2>
	<p>Gangway’i kendi çalışmanız için kullanın. Erişiminizi satmayın, sınav sorularını yayımlamayın ve hizmeti aksatmayın.</p>

	<h2>Erişim ve sorumluluk</h2>
	<p>Gangway’i açık tutmak için çalışırız; ancak kesintiler olabilir ve kurslar değişebilir. İhtiyacınız olanları denize çıkmadan indirin. Yasaların izin verdiği ölçüde, işverenlerin ve acentelerin kararlarından sorumlu değiliz. Bu koşullar, yasaya göre sınırlanamayan hiçbir sorumluluğu sınırlamaz.</p>

	<h2>Sona erme ve değişiklikler</h2>
	<p>İstediğiniz zaman <a href="{{.GetPageURL "delete-account"}}">hesabınızı silebilirsiniz</a>; bu durumda paketiniz sona erer ve sertifikalarınız iptal edilir. Koşullardaki değişiklikler bu sayfada yayımlanır ve ücretini ödediğiniz paketi kısaltmaz.</p>
{{end}}
