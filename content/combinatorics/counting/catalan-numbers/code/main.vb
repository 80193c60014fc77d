' Liczby Catalana: zliczają poprawne nawiasowania z n par nawiasów.
' Wejście: liczba n od 0 do 35.
' Wyjście: liczby od C(0) do C(n) w jednym wierszu.
Option Strict On

Imports System

Module Program
    ' C(36) nie mieści się już w typie Long.
    Function CatalanNumbers(n As Integer) As Long()
        Dim catalan(n) As Long
        catalan(0) = 1
        For pairs As Integer = 1 To n
            ' W napisie (A)B część A ma inner par, a część B pozostałe.
            For inner As Integer = 0 To pairs - 1
                catalan(pairs) += catalan(inner) * catalan(pairs - 1 - inner)
            Next
        Next
        Return catalan
    End Function

    Sub Main()
        Dim n As Integer = Integer.Parse(Console.In.ReadToEnd())
        Console.WriteLine(String.Join(" ", CatalanNumbers(n)))
    End Sub
End Module
