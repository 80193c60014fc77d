# Sito segmentowe: wyznacza liczby pierwsze z przedziału od a do b.
# Wejście: liczby całkowite a i b, gdzie 0 <= a <= b.
# Wyjście: ile jest liczb pierwszych, a w drugim wierszu ich lista.

MIN_SEGMENT_SIZE = 32_768

def find_base_primes(limit)
  is_prime = Array.new(limit + 1, true)
  (2..Integer.sqrt(limit)).each do |p|
    next unless is_prime[p]

    (p * p).step(limit, p) { |multiple| is_prime[multiple] = false }
  end
  (2..limit).select { |p| is_prime[p] }
end

def sieve_segment(left, right, base_primes)
  is_prime = Array.new(right - left + 1, true)
  base_primes.each do |p|
    # Pierwsza wielokrotność p od left wzwyż, ale nie mniejsza od p * p.
    start = [p * p, (left + p - 1) / p * p].max
    start.step(right, p) { |multiple| is_prime[multiple - left] = false }
  end
  (left..right).select { |x| is_prime[x - left] }
end

def segmented_sieve(a, b)
  limit = Integer.sqrt(b)
  base_primes = find_base_primes(limit)
  segment_size = [limit, MIN_SEGMENT_SIZE].max
  # Zera i jedynki nic by nie wykreśliło, więc je pomijamy.
  [a, 2].max.step(b, segment_size).flat_map do |left|
    right = [left + segment_size - 1, b].min
    sieve_segment(left, right, base_primes)
  end
end

def main
  a, b = $stdin.read.split.map(&:to_i)
  primes = segmented_sieve(a, b)
  puts primes.size
  puts primes.join(' ')
end

main if __FILE__ == $PROGRAM_NAME
