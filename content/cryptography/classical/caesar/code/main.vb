' Szyfr Cezara: przesuwa litery łacińskie o k miejsc. Kod służy do nauki.
' Wejście: klucz k, a w drugim wierszu tekst.
' Wyjście: szyfrogram, a pod nim wynik jego odszyfrowania.
Option Strict On

Imports System
Imports System.Text
Imports Microsoft.VisualBasic

Module Program
    Const AlphabetSize As Integer = 26

    Function ShiftLetter(letter As Char, first As Char,
                         shift As Integer) As Char
        Dim x As Integer = AscW(letter) - AscW(first)
        Return ChrW(AscW(first) + (x + shift) Mod AlphabetSize)
    End Function

    Function EncryptCaesar(text As String, key As Integer) As String
        ' Dla ujemnego klucza sam operator Mod może dać ujemną resztę.
        Dim shift As Integer =
            (key Mod AlphabetSize + AlphabetSize) Mod AlphabetSize
        Dim result As New StringBuilder(text.Length)
        For Each character As Char In text
            Select Case character
                Case "A"c To "Z"c
                    result.Append(ShiftLetter(character, "A"c, shift))
                Case "a"c To "z"c
                    result.Append(ShiftLetter(character, "a"c, shift))
                Case Else
                    result.Append(character)
            End Select
        Next
        Return result.ToString()
    End Function

    Function DecryptCaesar(text As String, key As Integer) As String
        Return EncryptCaesar(text, -key)
    End Function

    Sub Main()
        Dim key As Integer = Integer.Parse(Console.ReadLine())
        Dim text As String = If(Console.ReadLine(), "")
        Dim ciphertext As String = EncryptCaesar(text, key)
        Console.WriteLine(ciphertext)
        Console.WriteLine(DecryptCaesar(ciphertext, key))
    End Sub
End Module
