' Szyfr podstawieniowy: zamienia litery według tablicy. Kod służy do nauki.
' Wejście: klucz (pary albo 26 liter), q i q poleceń `E tekst` lub `D tekst`.
' Wyjście: tekst zaszyfrowany (E) lub odszyfrowany (D) dla każdego polecenia.
Option Strict On

Imports System
Imports Microsoft.VisualBasic

Module Program
    Const Letters As String = "ABCDEFGHIJKLMNOPQRSTUVWXYZ"

    Function GetLetterIndex(letter As Char) As Integer
        Return AscW(Char.ToUpperInvariant(letter)) - AscW("A"c)
    End Function

    Function SubstituteLetters(text As String, alphabet As String) As String
        Dim result As Char() = text.ToCharArray()
        For i As Integer = 0 To text.Length - 1
            If Char.IsAsciiLetter(text(i)) Then
                result(i) = alphabet(GetLetterIndex(text(i)))
                If Char.IsLower(text(i)) Then
                    result(i) = Char.ToLowerInvariant(result(i))
                End If
            End If
        Next
        Return New String(result)
    End Function

    ' Zwraca alfabet, który cofa podstawienie.
    Function InvertAlphabet(alphabet As String) As String
        Dim inverse(Letters.Length - 1) As Char
        For x As Integer = 0 To Letters.Length - 1
            inverse(GetLetterIndex(alphabet(x))) = Letters(x)
        Next
        Return New String(inverse)
    End Function

    ' Buduje alfabet szyfrowy z klucza takiego jak GA-DE-RY-PO-LU-KI.
    Function ExpandPairs(key As String) As String
        Dim alphabet As Char() = Letters.ToCharArray()
        For Each pair As String In key.Split("-"c)
            alphabet(GetLetterIndex(pair(0))) = pair(1)
            alphabet(GetLetterIndex(pair(1))) = pair(0)
        Next
        Return New String(alphabet)
    End Function

    Sub Main()
        Dim key As String = Console.ReadLine().Trim()
        Dim alphabet As String = If(key.Contains("-"c), ExpandPairs(key), key)
        Dim inverse As String = InvertAlphabet(alphabet)
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim line As String = Console.ReadLine()
            Dim table As String = If(line(0) = "E"c, alphabet, inverse)
            Console.WriteLine(SubstituteLetters(Mid(line, 3), table))
        Next
    End Sub
End Module
