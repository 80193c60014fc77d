' Algorytm RSA bez dopełnienia, tylko do nauki.
' Wejście: p, q, e, liczba wiadomości, a potem wiadomości.
' Wyjście: n i d, potem szyfrogramy z odczytanymi wiadomościami, albo BRAK.
Option Strict On

Imports System
Imports System.Numerics

Structure RsaKey
    Public Modulus As BigInteger
    Public Exponent As BigInteger
End Structure

Class KeyPair
    Public Property PublicKey As RsaKey
    Public Property PrivateKey As RsaKey
End Class

Module Program
    ' Zwraca Nothing, gdy e nie ma odwrotności.
    Function GenerateRsaKeys(p As BigInteger, q As BigInteger,
                             e As BigInteger) As KeyPair
        Dim totient As BigInteger = (p - 1) * (q - 1)
        If Not BigInteger.GreatestCommonDivisor(e, totient).IsOne Then
            Return Nothing
        End If
        Dim d As BigInteger = ComputeInverse(e, totient)
        Return New KeyPair With {
            .PublicKey = New RsaKey With {.Modulus = p * q, .Exponent = e},
            .PrivateKey = New RsaKey With {.Modulus = p * q, .Exponent = d}
        }
    End Function

    ' Wiadomość musi być nieujemna i mniejsza od modułu.
    Function EncryptMessage(message As BigInteger,
                            publicKey As RsaKey) As BigInteger
        Return BigInteger.ModPow(message, publicKey.Exponent, publicKey.Modulus)
    End Function

    Function DecryptMessage(ciphertext As BigInteger,
                            privateKey As RsaKey) As BigInteger
        Return BigInteger.ModPow(
            ciphertext, privateKey.Exponent, privateKey.Modulus)
    End Function

    ' Rozszerzony algorytm Euklidesa dla liczb względnie pierwszych.
    Function ComputeInverse(value As BigInteger,
                            modulus As BigInteger) As BigInteger
        Dim a As BigInteger = value
        Dim b As BigInteger = modulus
        Dim u As BigInteger = 1
        Dim nextU As BigInteger = 0
        Do Until b.IsZero
            Dim remainder As BigInteger = a Mod b
            Dim coefficient As BigInteger = u - BigInteger.Divide(a, b) * nextU
            a = b
            b = remainder
            u = nextU
            nextU = coefficient
        Loop
        Return (u + modulus) Mod modulus
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim p As BigInteger = BigInteger.Parse(tokens(0))
        Dim q As BigInteger = BigInteger.Parse(tokens(1))
        Dim e As BigInteger = BigInteger.Parse(tokens(2))
        Dim count As Integer = Integer.Parse(tokens(3))
        Dim keys As KeyPair = GenerateRsaKeys(p, q, e)
        If keys Is Nothing Then
            Console.WriteLine("BRAK")
            Return
        End If
        Dim publicKey As RsaKey = keys.PublicKey
        Dim privateKey As RsaKey = keys.PrivateKey
        Console.WriteLine($"{privateKey.Modulus} {privateKey.Exponent}")
        For i As Integer = 0 To count - 1
            Dim message As BigInteger = BigInteger.Parse(tokens(4 + i))
            Dim ciphertext As BigInteger = EncryptMessage(message, publicKey)
            Dim decrypted As BigInteger = DecryptMessage(ciphertext, privateKey)
            Console.WriteLine($"{ciphertext} {decrypted}")
        Next
    End Sub
End Module
