' Szyfr Vigenère'a: przesuwa litery według klucza. Kod służy do nauki.
' Wejście: klucz z liter, q, a potem q poleceń `E tekst` lub `D tekst`.
' Wyjście: szyfrogram (E) albo tekst jawny (D) dla każdego polecenia.
Option Strict On

Imports System
Imports Microsoft.VisualBasic

Enum Direction
    Encrypt = 1
    Decrypt = -1
End Enum

Module Program
    Const AlphabetSize As Integer = 26

    Function ShiftLetter(letter As Char, shift As Integer) As Char
        Dim first As Integer = AscW(If(Char.IsUpper(letter), "A"c, "a"c))
        Dim x As Integer = AscW(letter) - first
        ' Dodanie 26 chroni przed ujemną resztą przy odszyfrowaniu.
        Return ChrW(first + (x + shift + AlphabetSize) Mod AlphabetSize)
    End Function

    Function ApplyVigenere(text As String, key As String,
                           direction As Direction) As String
        Dim result As Char() = text.ToCharArray()
        ' Tylko litery zużywają klucz, więc liczymy je osobno.
        Dim letterCount As Integer = 0
        For i As Integer = 0 To text.Length - 1
            If Char.IsAsciiLetter(text(i)) Then
                Dim keyLetter As Char =
                    Char.ToUpperInvariant(key(letterCount Mod key.Length))
                Dim shift As Integer = AscW(keyLetter) - AscW("A"c)
                result(i) = ShiftLetter(text(i), direction * shift)
                letterCount += 1
            End If
        Next
        Return New String(result)
    End Function

    Sub Main()
        Dim key As String = Console.ReadLine().Trim()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim line As String = Console.ReadLine()
            Dim direction As Direction =
                If(line(0) = "E"c, Direction.Encrypt, Direction.Decrypt)
            Console.WriteLine(ApplyVigenere(Mid(line, 3), key, direction))
        Next
    End Sub
End Module
