' Algorytm Luhna: sprawdza cyfrę kontrolną, na przykład w numerze karty.
' Wejście: wiersz z numerem (spacje są pomijane).
' Wyjście: TAK, jeśli numer jest poprawny, w przeciwnym razie NIE.
Option Strict On

Imports System
Imports System.Linq
Imports Microsoft.VisualBasic

Module Program
    ' Zwraca sumę cyfr podwojonej cyfry: dla 7 jest to 1 + 4, czyli 14 - 9.
    Function DoubleDigit(digit As Integer) As Integer
        Return If(digit < 5, 2 * digit, 2 * digit - 9)
    End Function

    Function IsLuhnValid(number As String) As Boolean
        Dim digits As String = number.Replace(" ", "")
        If digits.Length < 2 OrElse
            Not digits.All(AddressOf Char.IsAsciiDigit) Then
            Return False
        End If
        Dim sum As Integer = 0
        ' Podwajamy co drugą cyfrę od końca, zaczynając od przedostatniej.
        For k As Integer = 1 To digits.Length
            Dim digit As Integer = AscW(digits(digits.Length - k)) - AscW("0"c)
            sum += If(k Mod 2 = 0, DoubleDigit(digit), digit)
        Next
        Return sum Mod 10 = 0
    End Function

    Sub Main()
        Dim line As String = If(Console.ReadLine(), "")
        Console.WriteLine(If(IsLuhnValid(line), "TAK", "NIE"))
    End Sub
End Module
