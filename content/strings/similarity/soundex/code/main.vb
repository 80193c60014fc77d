' Soundex: zamienia nazwisko na kod fonetyczny z litery i trzech cyfr.
' Wejście: q, a potem q wierszy z nazwiskami; liczą się tylko A–Z i a–z.
' Wyjście: kod każdego nazwiska w osobnym wierszu.
Option Strict On

Imports System
Imports Microsoft.VisualBasic

Module Program
    Private Const CodeLength As Integer = 4
    ' Cyfry liter od A do Z. Zero oznacza literę spoza sześciu grup.
    Private Const Digits As String = "01230120022455012623010202"

    Private Function GetDigit(letter As Char) As Char
        Return Digits(AscW(letter) - AscW("A"c))
    End Function

    Function Soundex(name As String) As String
        Dim code As String = ""
        Dim previous As Char = "0"c
        For Each symbol As Char In name
            If Not Char.IsAsciiLetter(symbol) Then
                Continue For
            End If
            Dim letter As Char = Char.ToUpperInvariant(symbol)
            Dim digit As Char = GetDigit(letter)
            If code = "" Then
                code &= letter
            ElseIf digit <> "0"c AndAlso digit <> previous Then
                code &= digit
            End If
            If code.Length = CodeLength Then
                Exit For
            End If
            ' H i W, inaczej niż samogłoski, nie przerywają serii.
            If letter <> "H"c AndAlso letter <> "W"c Then
                previous = digit
            End If
        Next
        Return code.PadRight(CodeLength, "0"c)
    End Function

    Sub Main()
        Dim q As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To q
            Console.WriteLine(Soundex(Console.ReadLine().Trim()))
        Next
    End Sub
End Module
