' Całkowity pierwiastek kwadratowy: największe k, dla którego k * k <= n.
' Wejście: q, a potem q nieujemnych liczb całkowitych.
' Wyjście: dla każdej liczby wynik połowienia i wynik metody Herona.
Option Strict On

Imports System

Module Program
    Function IntegerSqrt(n As Long) As Long
        If n < 2 Then
            Return n
        End If
        ' Niezmiennik: left * left <= n < right * right.
        Dim left As Long = 1
        Dim right As Long = n
        While right - left > 1
            Dim middle As Long = left + (right - left) \ 2
            ' Dzielimy, bo kwadrat środka mógłby przepełnić typ.
            If middle <= n \ middle Then
                left = middle
            Else
                right = middle
            End If
        End While
        Return left
    End Function

    Function IntegerSqrtHeron(n As Long) As Long
        If n < 2 Then
            Return n
        End If
        Dim x As Long = n \ 2
        Dim y As Long = (x + n \ x) \ 2
        ' Przybliżenia maleją, dopóki x jest większe od wyniku.
        While y < x
            x = y
            y = (x + n \ x) \ 2
        End While
        Return x
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 1 To queryCount
            Dim n As Long = Long.Parse(tokens(i))
            Console.WriteLine($"{IntegerSqrt(n)} {IntegerSqrtHeron(n)}")
        Next
    End Sub
End Module
