' Podpis cyfrowy RSA z ćwiczebną funkcją skrótu, tylko do nauki.
' Wejście: n e d, dokument, liczba weryfikacji i pary: dokument, podpis.
' Wyjście: skrót i podpis, a potem TAK albo NIE dla każdej weryfikacji.
Option Strict On

Imports System
Imports System.Numerics
Imports System.Text

Module Program
    Function SignDocument(document As String, n As BigInteger,
                          d As BigInteger) As BigInteger
        Return BigInteger.ModPow(ComputeDigest(document, n), d, n)
    End Function

    Function VerifySignature(document As String, signature As BigInteger,
                             n As BigInteger, e As BigInteger) As Boolean
        ' Bez tego warunku pasowałby także podpis powiększony o n.
        If signature.Sign < 0 OrElse signature >= n Then
            Return False
        End If
        Return BigInteger.ModPow(signature, e, n) = ComputeDigest(document, n)
    End Function

    ' Skrót ćwiczebny: łatwo znaleźć dla niego kolizję.
    Function ComputeDigest(document As String, n As BigInteger) As BigInteger
        Dim digest As BigInteger = 1
        For Each value As Byte In Encoding.UTF8.GetBytes(document)
            digest = (256 * digest + value) Mod n
        Next
        Return digest
    End Function

    Sub Main()
        Console.InputEncoding = Encoding.UTF8
        Dim header As String() = Console.ReadLine().Split(
            " "c, StringSplitOptions.RemoveEmptyEntries)
        Dim n As BigInteger = BigInteger.Parse(header(0))
        Dim e As BigInteger = BigInteger.Parse(header(1))
        Dim d As BigInteger = BigInteger.Parse(header(2))
        Dim document As String = Console.ReadLine()
        Dim digest As BigInteger = ComputeDigest(document, n)
        Console.WriteLine($"{digest} {SignDocument(document, n, d)}")
        Dim count As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To count
            Dim received As String = Console.ReadLine()
            Dim signature As BigInteger = BigInteger.Parse(Console.ReadLine())
            Dim isValid As Boolean = VerifySignature(received, signature, n, e)
            Console.WriteLine(If(isValid, "TAK", "NIE"))
        Next
    End Sub
End Module
