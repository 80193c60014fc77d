' Rozkład na czynniki pierwsze metodą dzielenia próbnego.
' Wejście: liczba całkowita n, co najmniej 2.
' Wyjście: czynniki pierwsze n, niemalejąco, w jednym wierszu.
Option Strict On

Imports System
Imports System.Collections.Generic

Module Program
    Function FindPrimeFactors(n As Long) As List(Of Long)
        Dim factors As New List(Of Long)
        Dim divisor As Long = 2
        ' Liczba n nie ma dzielników od 2 do divisor - 1, więc znaleziony
        ' dzielnik jest zawsze pierwszy.
        While divisor * divisor <= n
            If n Mod divisor = 0 Then
                factors.Add(divisor)
                n \= divisor
            Else
                divisor += 1
            End If
        End While
        ' Została liczba pierwsza, chyba że funkcję wywołano dla n = 1.
        If n > 1 Then
            factors.Add(n)
        End If
        Return factors
    End Function

    Sub Main()
        Dim n As Long = Long.Parse(Console.In.ReadToEnd())
        Console.WriteLine(String.Join(" ", FindPrimeFactors(n)))
    End Sub
End Module
