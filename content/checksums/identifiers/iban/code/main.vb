' Numer IBAN: sprawdza format i cyfry kontrolne liczone modulo 97.
' Wejście: q, a potem q wierszy z numerami (spacje są pomijane).
' Wyjście: TAK albo NIE dla każdego numeru.
Option Strict On

Imports System
Imports System.Text.RegularExpressions

Module Program
    Const Alphabet As String = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ"
    Const PolishFormat As String = "\APL[0-9]{26}\z"
    Const GeneralFormat As String = "\A[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}\z"

    Function ComputeIbanRemainder(iban As String) As Integer
        Dim remainder As Integer = 0
        For Each symbol As Char In iban.Substring(4) & iban.Substring(0, 4)
            ' Litera ma wartość od 10 do 35, więc dopisuje dwie cyfry.
            Dim value As Integer = Alphabet.IndexOf(symbol)
            Dim multiplier As Integer = If(value < 10, 10, 100)
            remainder = (remainder * multiplier + value) Mod 97
        Next
        Return remainder
    End Function

    Function IsValidIban(iban As String) As Boolean
        Dim isPolish = iban.StartsWith("PL", StringComparison.Ordinal)
        If Not Regex.IsMatch(
                iban, If(isPolish, PolishFormat, GeneralFormat)) Then
            Return False
        End If
        ' Cyfry 00, 01 i 99 mogą dać resztę 1, ale nie są nadawane.
        Dim check As Integer = Integer.Parse(iban.Substring(2, 2))
        Return check >= 2 AndAlso check <= 98 AndAlso
            ComputeIbanRemainder(iban) = 1
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim line As String = If(Console.ReadLine(), "")
            Dim iban As String = line.Replace(" ", "").ToUpperInvariant()
            Console.WriteLine(If(IsValidIban(iban), "TAK", "NIE"))
        Next
    End Sub
End Module
