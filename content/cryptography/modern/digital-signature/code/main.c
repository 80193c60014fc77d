// Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
// Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
// Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#define LINE_CAPACITY 1024

// Kwadrat modułu musi mieścić się w typie long long.
long long compute_power(long long base, long long exponent, long long modulus) {
    long long result = 1;
    for (; exponent > 0; exponent /= 2) {
        if (exponent % 2 == 1) {
            result = result * base % modulus;
        }
        base = base * base % modulus;
    }
    return result;
}

// Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
long long compute_digest(const char *document, long long n) {
    long long digest = 1;
    for (size_t i = 0; document[i] != '\0'; i++) {
        // Bez rzutowania bajty polskich liter mogłyby być ujemne.
        digest = (256 * digest + (unsigned char)document[i]) % n;
    }
    return digest;
}

long long sign_document(const char *document, long long n, long long d) {
    return compute_power(compute_digest(document, n), d, n);
}

bool verify_signature(const char *document, long long signature, long long n,
                      long long e) {
    // Bez tego warunku pasowałby także podpis powiększony o n.
    if (signature < 0 || signature >= n) {
        return false;
    }
    return compute_power(signature, e, n) == compute_digest(document, n);
}

bool read_line(char line[LINE_CAPACITY]) {
    if (fgets(line, LINE_CAPACITY, stdin) == NULL) {
        return false;
    }
    line[strcspn(line, "\r\n")] = '\0';
    return true;
}

bool read_number(long long *number) {
    char line[LINE_CAPACITY];
    return read_line(line) && sscanf(line, "%lld", number) == 1;
}

int main(void) {
    char header[LINE_CAPACITY];
    char document[LINE_CAPACITY];
    long long n, e, d, count;
    if (!read_line(header) || !read_line(document) || !read_number(&count) ||
        sscanf(header, "%lld %lld %lld", &n, &e, &d) != 3) {
        return EXIT_FAILURE;
    }
    long long digest = compute_digest(document, n);
    printf("%lld %lld\n", digest, sign_document(document, n, d));
    for (long long i = 0; i < count; i++) {
        char received[LINE_CAPACITY];
        long long signature;
        if (!read_line(received) || !read_number(&signature)) {
            return EXIT_FAILURE;
        }
        puts(verify_signature(received, signature, n, e) ? "TAK" : "NIE");
    }
    return EXIT_SUCCESS;
}
