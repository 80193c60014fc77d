' Analiza częstości: odgaduje klucz szyfru Cezara dla polskiego tekstu.
' Wejście: q, a potem q wierszy z szyfrogramami w ASCII.
' Wyjście: dla każdego szyfrogramu klucz, a pod nim odszyfrowany tekst.
Option Strict On

Imports System
Imports System.Linq
Imports Microsoft.VisualBasic

Module Program
    Const LetterCount As Integer = 26
    Const CodeOfA As Integer = AscW("A"c)

    ' Częstości liter od A do Z w promilach; Ą liczy się jako A, Ć jako C itd.
    ReadOnly PolishFrequencies As Integer() = {
        104, 18, 44, 33, 92, 2, 15, 10, 88, 22, 35, 49, 32,
        53, 78, 31, 0, 39, 51, 35, 24, 0, 40, 0, 38, 69
    }

    Function CountLetters(text As String) As Long()
        Dim counts(LetterCount - 1) As Long
        For Each character As Char In text
            If Char.IsAsciiLetterUpper(character) Then
                counts(AscW(character) - CodeOfA) += 1
            End If
        Next
        Return counts
    End Function

    Function ScoreKey(counts As Long(), key As Integer) As Long
        Dim score As Long = 0
        ' Litera x tekstu jawnego występuje w szyfrogramie jako x + key.
        For x As Integer = 0 To LetterCount - 1
            score += PolishFrequencies(x) * counts((x + key) Mod LetterCount)
        Next
        Return score
    End Function

    Function FindKeyByFrequency(ciphertext As String) As Integer
        Dim counts As Long() = CountLetters(ciphertext)
        Dim scores(LetterCount - 1) As Long
        For key As Integer = 0 To LetterCount - 1
            scores(key) = ScoreKey(counts, key)
        Next
        ' Przy remisie IndexOf zwraca pierwszy, czyli najmniejszy klucz.
        Return Array.IndexOf(scores, scores.Max())
    End Function

    Function DecryptCaesar(ciphertext As String, key As Integer) As String
        Dim characters As Char() = ciphertext.ToCharArray()
        For i As Integer = 0 To characters.Length - 1
            If Char.IsAsciiLetterUpper(characters(i)) Then
                Dim index = AscW(characters(i)) - CodeOfA - key + LetterCount
                characters(i) = ChrW(CodeOfA + index Mod LetterCount)
            End If
        Next
        Return New String(characters)
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim ciphertext = If(Console.ReadLine(), "").ToUpperInvariant()
            Dim key As Integer = FindKeyByFrequency(ciphertext)
            Console.WriteLine(key)
            Console.WriteLine(DecryptCaesar(ciphertext, key))
        Next
    End Sub
End Module
