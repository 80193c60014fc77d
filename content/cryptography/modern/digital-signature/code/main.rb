# Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
# Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
# Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.

def sign_document(document, n, d)
  compute_digest(document, n).pow(d, n)
end

def verify_signature(document, signature, n, e)
  # Bez tego warunku pasowałby także podpis powiększony o n.
  return false unless (0...n).cover?(signature)

  signature.pow(e, n) == compute_digest(document, n)
end

# Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
def compute_digest(document, n)
  document.each_byte.reduce(1) { |digest, byte| ((256 * digest) + byte) % n }
end

def main
  header, document, count, *lines = $stdin.binmode.readlines(chomp: true)
  n, e, d = header.split.map(&:to_i)
  puts "#{compute_digest(document, n)} #{sign_document(document, n, d)}"
  lines.each_slice(2).first(count.to_i).each do |received, signature|
    puts verify_signature(received, signature.to_i, n, e) ? 'TAK' : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
