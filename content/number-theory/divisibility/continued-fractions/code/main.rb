# Ułamki łańcuchowe: rozwija ułamek m/n i oblicza jego redukty.
# Wejście: liczba ułamków, a potem pary m, n, gdzie n > 0.
# Wyjście: dla każdego ułamka wiersz wyrazów i wiersz reduktów.

Convergent = Struct.new(:p, :q) do
  def to_s
    "#{p}/#{q}"
  end
end

def expand_continued_fraction(m, n)
  terms = []
  until n.zero?
    # Metoda divmod zaokrągla iloraz w dół także dla ujemnego m.
    term, remainder = m.divmod(n)
    terms << term
    m, n = n, remainder
  end
  terms
end

def compute_convergents(terms)
  # u i v to dwa ostatnie redukty, na początku umowne 0/1 i 1/0.
  u = Convergent.new(0, 1)
  v = Convergent.new(1, 0)
  terms.map do |term|
    u, v = v, Convergent.new(term * v.p + u.p, term * v.q + u.q)
    v
  end
end

def main
  query_count, *numbers = $stdin.read.split.map(&:to_i)
  numbers.each_slice(2).first(query_count).each do |m, n|
    terms = expand_continued_fraction(m, n)
    puts terms.join(' ')
    puts compute_convergents(terms).join(' ')
  end
end

main if __FILE__ == $PROGRAM_NAME
