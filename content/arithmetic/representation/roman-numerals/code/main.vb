' Liczby rzymskie: zamienia liczby na zapis rzymski i z powrotem.
' Wejście: q, a potem q wierszy z liczbą albo zapisem rzymskim.
' Wyjście: wynik każdej zamiany albo BRAK dla błędnych danych.
Option Strict On

Imports System
Imports System.Globalization
Imports System.Linq
Imports System.Text

Module Program
    ReadOnly Symbols As String() = {
        "M", "CM", "D", "CD", "C", "XC", "L", "XL", "X", "IX", "V", "IV", "I"}
    ReadOnly SymbolValues As Integer() = {
        1000, 900, 500, 400, 100, 90, 50, 40, 10, 9, 5, 4, 1}

    Function ToRoman(n As Integer) As String
        If n < 1 OrElse n > 3999 Then
            Return Nothing
        End If
        Dim numeral As New StringBuilder()
        For i As Integer = 0 To Symbols.Length - 1
            While n >= SymbolValues(i)
                numeral.Append(Symbols(i))
                n -= SymbolValues(i)
            End While
        Next
        Return numeral.ToString()
    End Function

    Function GetLetterValue(letter As Char) As Integer
        Dim index As Integer = Array.IndexOf(Symbols, letter.ToString())
        Return If(index = -1, 0, SymbolValues(index))
    End Function

    Function FromRoman(numeral As String) As Integer?
        Dim values = numeral.Select(AddressOf GetLetterValue).ToArray()
        Dim total As Integer = 0
        For i As Integer = 0 To values.Length - 1
            If i + 1 < values.Length AndAlso values(i) < values(i + 1) Then
                total -= values(i)
            Else
                total += values(i)
            End If
        Next
        ' Zamiana powrotna odrzuca obce litery i zapisy takie jak IC.
        If Not numeral.Equals(ToRoman(total)) Then
            Return Nothing
        End If
        Return total
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim query As String = Console.ReadLine().Trim()
            Dim result As String
            If Char.IsLetter(query(0)) Then
                result = FromRoman(query)?.ToString()
            Else
                result = ToRoman(Integer.Parse(query))
            End If
            Console.WriteLine(If(result, "BRAK"))
        Next
    End Sub
End Module
