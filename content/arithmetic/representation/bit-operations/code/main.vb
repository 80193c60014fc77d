' Operacje bitowe: odczyt i zmiana bitu oraz zliczanie jedynek.
' Wejście: q, a potem q par: 32-bitowa liczba x i numer bitu k (0–30).
' Wyjście: bit; x po jego ustawieniu, wyzerowaniu, odwróceniu; liczba jedynek.
Option Strict On

Imports System
Imports System.Globalization

Module Program
    Function GetBit(x As Integer, k As Integer) As Integer
        Return (x >> k) And 1
    End Function

    Function SetBit(x As Integer, k As Integer) As Integer
        Return x Or (1 << k)
    End Function

    Function ClearBit(x As Integer, k As Integer) As Integer
        Return x And Not (1 << k)
    End Function

    Function ToggleBit(x As Integer, k As Integer) As Integer
        Return x Xor (1 << k)
    End Function

    Function CountOnes(x As Integer) As Integer
        ' W typie Integer odjęcie 1 od -2^31 zgłosiłoby przepełnienie.
        Dim bits As Long = x And &HFFFFFFFFL
        Dim count As Integer = 0
        While bits <> 0
            ' Usuwamy najmłodszą jedynkę.
            bits = bits And (bits - 1)
            count += 1
        End While
        Return count
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim queryCount As Integer = Integer.Parse(tokens(0))
        For i As Integer = 0 To queryCount - 1
            Dim x As Integer = Integer.Parse(tokens(2 * i + 1))
            Dim k As Integer = Integer.Parse(tokens(2 * i + 2))
            Console.Write($"{GetBit(x, k)} {SetBit(x, k)} {ClearBit(x, k)} ")
            Console.WriteLine($"{ToggleBit(x, k)} {CountOnes(x)}")
        Next
    End Sub
End Module
