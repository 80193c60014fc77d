' Numery NIP i REGON: sprawdza cyfry kontrolne liczone modulo 11.
' Wejście: q, a potem q wierszy z numerami (spacje i kreski są pomijane).
' Wyjście: NIP, REGON albo NIE dla każdego wiersza.
Option Strict On

Imports System
Imports System.Text.RegularExpressions

Module Program
    ReadOnly NipWeights As Integer() = {6, 5, 7, 2, 3, 4, 5, 6, 7}
    ReadOnly RegonWeights As Integer() = {8, 9, 2, 3, 4, 5, 6, 7}
    ReadOnly LocalWeights As Integer() = {2, 4, 8, 5, 0, 9, 7, 3, 6, 1, 2, 4, 8}

    Function GetDigit(digits As String, index As Integer) As Integer
        Return Integer.Parse(digits.Substring(index, 1))
    End Function

    Function ComputeRemainder(digits As String, weights As Integer()) As Integer
        Dim sum As Integer = 0
        For i As Integer = 0 To weights.Length - 1
            sum += weights(i) * GetDigit(digits, i)
        Next
        Return sum Mod 11
    End Function

    Function IsValidNip(nip As String) As Boolean
        ' Reszta 10 nie jest równa żadnej cyfrze, więc taki numer odpada.
        Return Regex.IsMatch(nip, "\A[0-9]{10}\z") AndAlso
            ComputeRemainder(nip, NipWeights) = GetDigit(nip, 9)
    End Function

    Function HasRegonCheckDigit(
            regon As String, weights As Integer()) As Boolean
        ' REGON zapisuje resztę 10 jako 0.
        Dim expected As Integer = ComputeRemainder(regon, weights) Mod 10
        Return GetDigit(regon, weights.Length) = expected
    End Function

    Function IsValidRegon(regon As String) As Boolean
        ' Numer jednostki lokalnej zaczyna się od pełnego numeru podmiotu.
        Return Regex.IsMatch(regon, "\A([0-9]{9}|[0-9]{14})\z") AndAlso
            HasRegonCheckDigit(regon, RegonWeights) AndAlso
            (regon.Length = 9 OrElse HasRegonCheckDigit(regon, LocalWeights))
    End Function

    Sub Main()
        Dim queryCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To queryCount
            Dim line As String = If(Console.ReadLine(), "")
            Dim number As String = Regex.Replace(line, "[ -]", "")
            If IsValidNip(number) Then
                Console.WriteLine("NIP")
            ElseIf IsValidRegon(number) Then
                Console.WriteLine("REGON")
            Else
                Console.WriteLine("NIE")
            End If
        Next
    End Sub
End Module
